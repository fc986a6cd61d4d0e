/** The cards that this bank knows. It declines any other as a wrong number. */
export const testCards = {
  approved: '4111 1111 1111 1111',
  declined: '4000 0000 0000 0002',
  secure: '4000 0000 0000 3220',
  declinedOnceSaved: '4000 0000 0000 0341',
  checksDevice: '4000 0000 0000 3063',
  mastercard: '5555 5555 5555 4444',
};

export type TestCard = keyof typeof testCards;

export const testCardLabels: Record<TestCard, string> = {
  approved: 'Approved',
  declined: 'Declined',
  secure: 'Asks for 3-D Secure',
  declinedOnceSaved: 'Works once, then is declined',
  checksDevice: 'Once saved, checks the device',
  mastercard: 'A second card that works',
};

export function testCardOf(pan: string): TestCard | undefined {
  const digits = (text: string): string => text.replace(/\D/g, '');
  return (Object.keys(testCards) as TestCard[]).find(
    (card) => digits(testCards[card]) === digits(pan),
  );
}

/** An expiry that is still ahead, wherever the sandbox's clock stands. */
export function futureExpiry(): string {
  return `12/${String(new Date().getUTCFullYear() + 3).slice(2)}`;
}
