import type { Platform } from '../platform';
import { userOfToken } from '../sessions/sessions';
import { redeemTicket, type LinkTicket } from '../sessions/tickets';
import type { App } from './app';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `ticket` takes the user from the link ticket in the route's `:ticket`. The default is a bearer token. */
    access?: 'public' | 'ticket';
  }
  interface FastifyRequest {
    /** Empty on a public route. */
    userId: string;
    bearerToken: string;
    /** Set on a `ticket` route. */
    ticket: LinkTicket | null;
  }
}

/** Checks who is asking before any body is read. Every route is closed unless it says otherwise. */
export function guardRoutes(app: App, platform: Platform): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('bearerToken', '');
  app.decorateRequest('ticket', null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    if (access === 'ticket') {
      const { userId, value } = await redeemTicket(platform, (request.params as { ticket: string }).ticket);
      request.userId = userId;
      request.ticket = value;
      return;
    }
    request.bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.userId = await userOfToken(platform, request.bearerToken);
  });
}
