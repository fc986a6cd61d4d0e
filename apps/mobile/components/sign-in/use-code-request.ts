import { SECOND_MS } from '@portal/contract';
import { failureOf } from '@/lib/failure';
import { useSendCodeMutation } from '@/store/me';

const USUAL_WAIT_SECONDS = 30;

export interface AskedCode {
  /** False when one was asked for a moment earlier, and so no new one went out. */
  sent: boolean;
  /** When another may be asked for, by the phone's clock. */
  resendAt: number;
}

interface CodeRequest {
  /** Resolves to null if there is no code to enter. */
  send: (phone: string) => Promise<AskedCode | null>;
  isSending: boolean;
  error: ReturnType<typeof useSendCodeMutation>[1]['error'];
}

export function useCodeRequest(): CodeRequest {
  const [sendCode, { isLoading, error }] = useSendCodeMutation();
  // After "too soon", the code that was asked for a moment ago can still be entered.
  const isTooSoon = (cause: unknown): boolean => failureOf(cause)?.code === 'code_too_soon';

  async function send(phone: string): Promise<AskedCode | null> {
    const reply = await sendCode({ body: { phone } });
    if (reply.error && !isTooSoon(reply.error)) return null;
    const waitMs = (reply.data?.resendInSeconds ?? USUAL_WAIT_SECONDS) * SECOND_MS;
    return { sent: !reply.error, resendAt: Date.now() + waitMs };
  }

  return { send, isSending: isLoading, error: isTooSoon(error) ? undefined : error };
}
