import type { CookieSerializeOptions } from '@fastify/cookie';
import { API_PREFIX, type SignedIn } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { originOf } from '../../platform/http/route';
import type { SignIn } from './verify-code';

interface RefreshCookie {
  value: string | undefined;
  /** Moves the refresh token from a reply into the cookie, where no script can read it. */
  keep(signIn: SignIn): SignedIn;
  clear(): void;
}

/** Where a browser keeps its refresh token, until it closes. */
export function refreshCookie(
  context: Context,
  { request, reply }: { request: FastifyRequest; reply: FastifyReply },
): RefreshCookie {
  const { secure } = context.settings;
  // Browsers share cookies between the ports of a host.
  const port = new URL(originOf(context, request)).port || (secure ? '443' : '80');
  const name = `${secure ? '__Secure-' : ''}refresh_${port}`;
  const options: CookieSerializeOptions = {
    path: `${API_PREFIX}/auth`,
    httpOnly: true,
    sameSite: 'strict',
    secure,
  };
  return {
    value: request.cookies[name],
    keep({ refreshToken, ...rest }) {
      reply.setCookie(name, refreshToken, options);
      return rest;
    },
    clear: () => void reply.clearCookie(name, options),
  };
}
