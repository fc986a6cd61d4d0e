import { hyphenate } from './hyphenate';

const shown = (text: string, maxLetters: number) =>
  hyphenate(text, maxLetters).replaceAll('\u00ad', '-');

test.each([
  ['խորհրդատվություն', 'խորհր-դատ-վու-թյուն'],
  ['Համաձայնություններ', 'Համա-ձայ-նու-թյուն-ներ'],
  ['Консультация', 'Кон-суль-та-ция'],
  ['Онлайн-консультация', 'Онлайн-кон-суль-та-ция'],
  ['объявление', 'объяв-ле-ние'],
])('%s breaks between syllables', (word, broken) => {
  expect(shown(word, 8)).toBe(broken);
});

test('a phone number breaks between its groups only where it may not fit', () => {
  const phone = '+374\u00a091\u00a0234567';
  expect(shown(phone, 10)).toBe('+374 91 234567');
  expect(shown(phone, 16)).toBe(phone);
});

test('words that fit, Latin names and numbers stay whole', () => {
  const text = 'Консультация: Harutyunyan, +37491234567';
  expect(shown(text, 12)).toBe(text);
});
