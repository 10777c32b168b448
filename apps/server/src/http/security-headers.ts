import type { FastifyInstance } from 'fastify';

// No upgrade-insecure-requests: the app must load over plain HTTP on an office network.
const CONTENT_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Photos are picked, resized and shown as blob: and data: addresses.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

const HTTPS_HEADERS = { ...HEADERS, 'strict-transport-security': 'max-age=31536000' };

export function sendSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers(request.protocol === 'https' ? HTTPS_HEADERS : HEADERS);
    done();
  });
}
