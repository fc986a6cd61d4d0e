import { formatAmd } from '@portal/contract';
import html from 'html-template-tag';
import { Action, type Order } from './books';
import { futureExpiry, testCardLabels, testCards, type TestCard } from './test-cards';

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; font: 16px/1.4 system-ui, sans-serif; color: #1c1917; background: #fafaf9 }
  header { padding: 12px 16px; color: #fff; background: #134e4a; font-weight: 600 }
  main { max-width: 440px; margin: auto; padding: 16px }
  h1 { margin: 0 0 12px; font-size: 24px }
  h2 { margin: 24px 0 0; font-size: 16px }
  label { display: block; flex: 1; margin-bottom: 12px; font-size: 14px }
  input, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 6px; font: inherit }
  input { border: 1px solid #78716c; font-size: 16px }
  button { margin-top: 8px; border: 1px solid #134e4a; color: #fff; background: #134e4a }
  button.quiet { color: #134e4a; background: #fff; text-align: start }
  small { display: block; color: #57534e }
  .pair { display: flex; gap: 12px }
  [role='alert'] { padding: 12px; border-radius: 6px; color: #7f1d1d; background: #fee2e2 }`;

const declines: Record<number, string> = {
  [Action.cardExpired]: 'Declined: the card has expired.',
  [Action.wrongNumber]: 'Declined: this bank knows only the test cards below.',
  [Action.notEnoughFunds]: 'Declined: not enough funds.',
  [Action.mistyped]: 'Declined: the expiry date or the CVC is mistyped.',
};

function page(title: string, content: string): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      $${`<style>${STYLE}</style>`}
      <header>Sandbox bank · no real money</header>
      <main>
        <h1>${title}</h1>
        $${content}
      </main>
    </html>`;
}

function oneTapForm(card: TestCard): string {
  return html`<form method="post">
    <input type="hidden" name="pan" value="${testCards[card]}" />
    <input type="hidden" name="expiry" value="${futureExpiry()}" />
    <input type="hidden" name="cvc" value="123" />
    <button class="quiet">${testCardLabels[card]} <small>${testCards[card]}</small></button>
  </form>`;
}

const amountOf = (order: Order): string => formatAmd(order.amountLuma / 100, 'en');

export function cardPage(order: Order): string {
  const decline = declines[order.actionCode];
  return page(
    `Pay ${amountOf(order)}`,
    html`$${decline ? html`<p role="alert">${decline}</p>` : ''}
      <form method="post">
        <label
          >Card number <input name="pan" inputmode="numeric" autocomplete="off" required
        /></label>
        <div class="pair">
          <label>Expiry (MM/YY) <input name="expiry" autocomplete="off" required /></label>
          <label>CVC <input name="cvc" inputmode="numeric" autocomplete="off" required /></label>
        </div>
        <button>Pay</button>
      </form>
      <h2>Or pay with a test card</h2>
      ${(Object.keys(testCards) as TestCard[]).map(oneTapForm)}`,
  );
}

export function verificationPage(order: Order, creq: string): string {
  return page(
    '3-D Secure',
    html`<p>The card’s issuer asks you to confirm a payment of ${amountOf(order)}.</p>
      <form method="post">
        <input type="hidden" name="creq" value="${creq}" />
        <button name="answer" value="confirm">Confirm payment</button>
        <button name="answer" value="cancel" class="quiet">Cancel payment</button>
      </form>`,
  );
}

export const unknownOrderPage = page('Unknown order', '<p>This bank has no such order.</p>');
