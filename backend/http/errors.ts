import type { RefusalBody } from '@optical-shop/domain/fields';
import { describeIssue, languageOf, type Language } from '@optical-shop/domain/messages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { refusalForFailure } from './database-failures';
import { Refusal } from './refusal';

const MOST_FIELDS = 50;

/** Turns whatever was thrown into `{ code, message, fields?, details? }`. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const language = languageOf(request.headers['accept-language']);
  if (error instanceof ZodError) {
    void reply.code(422).send(invalidValues(error, language));
    return;
  }
  const refusal = refusalFor(error, request);
  if (refusal.status >= 500) {
    // Only where it happened: a database's message can quote a customer's details.
    const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
    request.log.error({
      route: request.routeOptions.url,
      name: error.name,
      code: error.code,
      frames,
    });
  }
  void reply.code(refusal.status).send(refusal.bodyIn(language));
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const limit = `${Math.round(request.routeOptions.bodyLimit / 2 ** 20)} MB`;
    return new Refusal(413, 'too_large', { values: { limit } });
  }
  if (status === 429) return new Refusal(429, 'too_often');
  if (status < 500) return new Refusal(400, 'bad_request');
  return refusalForFailure(error) ?? new Refusal(500, 'server_fault');
}

function invalidValues({ issues }: ZodError, language: Language): RefusalBody {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MOST_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= describeIssue(issue, language);
  }
  const causes = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return { code: 'invalid', message: causes.slice(0, 3).join('; '), fields };
}
