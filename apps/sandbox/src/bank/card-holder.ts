import { futureExpiry, testCards, type TestCard } from './test-cards';

/** The page at which the holder ends up, after any redirect. */
export interface ShownPage {
  url: string;
  html: string;
}

async function load(url: string, fields?: Record<string, string>): Promise<ShownPage> {
  const response = await fetch(
    url,
    fields && { method: 'POST', body: new URLSearchParams(fields) },
  );
  return { url: response.url, html: await response.text() };
}

const actionOf = (html: string): string | undefined => /action="([^"]+)"/.exec(html)?.[1];

/** Does on the bank's page what a card's holder would. */
export function payOnPage(
  pageUrl: string,
  card: TestCard = 'approved',
  expiry = futureExpiry(),
): Promise<ShownPage> {
  return load(pageUrl, { pan: testCards[card], expiry, cvc: '123' });
}

/** Opens a page that leads to 3-D Secure, and answers there. */
export async function answerChallenge(
  pageUrl: string,
  answer: 'confirm' | 'cancel',
): Promise<ShownPage> {
  const { url, html } = await load(pageUrl);
  const action = actionOf(html) ?? url;
  const creq = /name="creq" value="([^"]+)"/.exec(html)?.[1];
  return creq ? load(action, { creq, answer }) : { url, html };
}

/** Does what a browser does with the page on which an issuer checks the device. */
export async function passDeviceCheck(pageUrl: string): Promise<void> {
  const { html } = await load(pageUrl);
  const threeDSMethodData = /name="threeDSMethodData" value="([^"]+)"/.exec(html)?.[1] ?? '';
  await load(actionOf(html) ?? pageUrl, { threeDSMethodData });
}
