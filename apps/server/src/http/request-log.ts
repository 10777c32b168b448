import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/**
 * One line for each request, which names its route and never its address bar, headers or body:
 * those hold tokens, passwords, notes, positions and search text.
 */
export class RequestLog extends LogController {
  constructor() {
    // Fastify's own lines repeat the URL.
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const status = reply.statusCode;
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(reply.elapsedTime),
      address: request.ip,
      userId: request.caller?.userId,
    };
    reply.log[status < 400 ? 'info' : 'warn'](line, 'request');
  }
}
