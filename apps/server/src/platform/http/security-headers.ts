import helmet from 'helmet';
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { Settings } from '../config/settings';

/** Helmet's headers, worked out once. Its Fastify plugin would work them out for each request. */
export function securityHeaders(settings: Settings): OutgoingHttpHeaders {
  const protect = helmet({
    hsts: settings.secure,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        // The bank's page and the card issuer's 3-D Secure page, whose address is not known ahead.
        frameSrc: ["'self'", 'https:', new URL(settings.bank.baseUrl).origin],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  protect(sample.req, sample, (error) => {
    if (error) throw error;
  });
  return { ...sample.getHeaders() };
}
