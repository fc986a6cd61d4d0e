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
  const action = /action="([^"]+)"/.exec(html)?.[1] ?? url;
  const creq = /name="creq" value="([^"]+)"/.exec(html)?.[1];
  return creq ? load(action, { creq, answer }) : { url, html };
}
