import { refusalForIssue } from '@savings-rate/domain/common/refusal';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Settings } from '../settings';
import { answerBadAddress } from './errors';
import { CONNECTION_LIMITS, MAX_BODY_BYTES } from './limits';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface LogStream {
  write(line: string): void;
}

/** Drivers attach queries and values to their errors, so only these fields reach the log. */
function describeError(error: Error & { code?: unknown }): { type: string; message: string; stack: string } {
  return { type: String(error.code ?? error.name), message: error.message, stack: error.stack ?? '' };
}

/** Fastify with our limits and log, validating by zod schemas. Reply schemas only document. */
export function createApp(settings: Settings, stream?: LogStream): App {
  const app = Fastify({
    ...CONNECTION_LIMITS,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerBadAddress,
    trustProxy: settings.TRUST_PROXY ?? false,
    // Addresses hold tickets, so requests are logged by their route alone.
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    logger: { level: settings.LOG_LEVEL, base: null, stream, serializers: { err: describeError } },
  }).withTypeProvider<ZodTypeProvider>();

  // Many clients name JSON on every request, also on those without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = schema.safeParse(input ?? {});
    const issue = result.error?.issues[0];
    return issue ? { error: refusalForIssue(issue) } : { value: result.data };
  });
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime });
    done();
  });
  return app;
}
