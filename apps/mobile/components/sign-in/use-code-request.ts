import { SECOND_MS } from '@portal/contract';
import { failureOf } from '@/lib/failure';
import { useSendCodeMutation } from '@/store/me';

const USUAL_WAIT_SECONDS = 30;

interface CodeRequest {
  /** Resolves to when another code may be asked for, or to null if there is no code to enter. */
  send: (phone: string) => Promise<number | null>;
  isSending: boolean;
  error: ReturnType<typeof useSendCodeMutation>[1]['error'];
}

export function useCodeRequest(): CodeRequest {
  const [sendCode, { isLoading, error }] = useSendCodeMutation();
  // "Too soon" means that a code sent a moment ago still works, which is as good as a new one.
  const isTooSoon = (cause: unknown): boolean => failureOf(cause)?.code === 'code_too_soon';

  async function send(phone: string): Promise<number | null> {
    const reply = await sendCode({ body: { phone } });
    if (reply.error && !isTooSoon(reply.error)) return null;
    return Date.now() + (reply.data?.resendInSeconds ?? USUAL_WAIT_SECONDS) * SECOND_MS;
  }

  return { send, isSending: isLoading, error: isTooSoon(error) ? undefined : error };
}
