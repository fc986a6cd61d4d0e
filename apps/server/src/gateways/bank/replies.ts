import { z } from 'zod';

/** The bank sends integers as JSON numbers or as strings. An empty string must not be read as zero. */
const Whole = z.union([
  z.int(),
  z
    .string()
    .regex(/^-?\d{1,15}$/)
    .transform(Number),
]);
const Code = Whole.nullish().transform((code) => code ?? 0);
const Token = z.string().regex(/^[\x21-\x7e]{1,255}$/);
const WebAddress = z.url({ protocol: /^https?$/ }).max(2048);

/**
 * An optional field that is ignored when malformed, so that it cannot keep a payment from being
 * seen.
 */
function detail<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

export const PlainReply = z.object({ errorCode: Code });

export const RegisterReply = PlainReply.extend({
  orderId: Token.nullish(),
  formUrl: WebAddress.nullish(),
});

/**
 * The reply to a saved card's charge. Its `redirect` field can hold the merchant's password, so it
 * is never read.
 */
export const BindingReply = PlainReply.extend({
  success: Code,
  acsUrl: WebAddress.nullish(),
  cReq: z.string().nullish(),
  paReq: z.string().nullish(),
  termUrl: z.string().nullish(),
});
export type BindingReply = z.infer<typeof BindingReply>;

/** `threeDSMethodURL` can be the string "null", as in the merchant manual's example. */
export const ThreeDSecureReply = z.object({
  completed: z.boolean(),
  threeDSServerTransID: detail(Token),
  threeDSMethodURL: detail(WebAddress),
  threeDSMethodDataPacked: detail(z.string()),
});

export const StatusReply = PlainReply.extend({
  orderNumber: z.string().nullish(),
  orderStatus: Whole.nullish(),
  actionCode: Whole.nullish(),
  amount: Whole.nullish(),
  currency: Whole.nullish(),
  attributes: detail(z.array(z.object({ name: z.string(), value: z.unknown() }))),
  cardAuthInfo: detail(
    z.object({
      pan: detail(z.string()),
      expiration: detail(z.coerce.string().regex(/^\d{6}$/)),
      approvalCode: detail(Token),
    }),
  ),
  bindingInfo: detail(z.object({ bindingId: detail(Token) })),
  refunds: detail(z.array(z.object({ amount: Whole, actionCode: Code }))),
  /** Only in version 03 of the reply, which is a setting of the merchant's at the bank. */
  paymentAmountInfo: detail(z.object({ refundedAmount: detail(Whole) })),
});
export type StatusReply = z.infer<typeof StatusReply>;
