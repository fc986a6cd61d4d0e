import { idParams, type Language } from '@portal/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import html from 'html-template-tag';
import { randomBytes } from 'node:crypto';
import { bankOrders, type OrderRow } from '../../../db/tables';
import type { IssuerForm } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import { limitCall } from '../../../platform/http/limits';
import { languageOf, translatorFor } from '../../../platform/language';
import { checkNow } from './apply-event';
import { isCharging, orderPages, pageToOpen } from './order';

const STYLE = `
  body { margin: 0; padding: 48px 24px; font: 17px/1.5 system-ui, sans-serif; color: #111827;
    background: #f9fafb; text-align: center; overflow-wrap: anywhere }
  h1 { font-size: 22px }
  button { min-height: 48px; padding: 0 32px; border: 0; border-radius: 12px; font: inherit;
    color: #fff; background: #2563eb }`;

function sendPage(
  reply: FastifyReply,
  language: Language,
  title: string,
  content: string,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      html`<!doctype html>
        <html lang="${language}">
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          $${`<style>${STYLE}</style>`}
          <main>
            <h1>${title}</h1>
            $${content}
          </main>
        </html>`,
    );
}

/**
 * The page to which the bank sends the payer back. Anybody can open it, so it shows no outcome and
 * is the same for any id.
 */
function sendReturnPage(reply: FastifyReply, language: Language): FastifyReply {
  const t = translatorFor(language);
  const content = html`<p>${t('payments.pages.returnBody')}</p>`;
  return sendPage(reply, language, t('payments.pages.returnTitle'), content);
}

/**
 * A page that posts a form to the card's issuer, since the app's web view can only open a URL. A
 * 3-D Secure challenge takes the whole page; a device check runs in a hidden frame while the charge
 * goes on.
 */
function sendToIssuer(reply: FastifyReply, order: OrderRow, form: IssuerForm): FastifyReply {
  const t = translatorFor(order.language);
  const nonce = randomBytes(16).toString('base64url');
  const issuer = `https: ${new URL(form.url).origin}`;
  const policy = [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    `script-src 'nonce-${nonce}'`,
    `form-action ${issuer}`,
    `frame-src ${issuer}`,
    "frame-ancestors 'self'",
    "base-uri 'none'",
  ];
  const inputs = Object.entries(form.fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const [target, shown] = isCharging(order)
    ? [
        'issuer',
        html`<p>${t('payments.pages.deviceCheck')}</p>
          <iframe name="issuer" hidden></iframe>`,
      ]
    : ['_self', html`<button>${t('payments.pages.verifyButton')}</button>`];
  const content = html`<form method="post" action="$${html`${form.url}`}" target="${target}">
      ${inputs}$${shown}
    </form>
    <script nonce="${nonce}">
      document.forms[0].submit();
    </script>`;
  void reply.header('content-security-policy', policy.join('; '));
  return sendPage(reply, order.language, t('payments.pages.verifyTitle'), content);
}

/** A web view carries no token; the order's id, known to its payer alone, opens these pages. */
export function paymentPages(app: FastifyInstance, context: Context): void {
  async function findOrder(request: FastifyRequest): Promise<OrderRow | undefined> {
    const id = idParams.safeParse(request.params).data?.id;
    const [order] = id
      ? await context.db.select().from(bankOrders).where(eq(bankOrders.id, id))
      : [];
    limitCall(request, order?.id);
    return order;
  }
  const hidden = { schema: { hide: true } };

  app.get(orderPages.return, hidden, async (request, reply) => {
    const order = await findOrder(request);
    if (order) await checkNow(context.db, order.id);
    return sendReturnPage(reply, order?.language ?? languageOf(request));
  });
  // One handler has two URLs because the app loads the page anew only when its URL changes.
  for (const path of [orderPages.deviceCheck, orderPages.verify]) {
    app.get(path, hidden, async (request, reply) => {
      const order = await findOrder(request);
      return order?.issuerForm && pageToOpen(order, new Date())
        ? sendToIssuer(reply, order, order.issuerForm)
        : sendReturnPage(reply, order?.language ?? languageOf(request));
    });
  }
}
