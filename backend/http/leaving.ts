import type { FastifyReply } from 'fastify';
import { Refusal } from './refusal';

/** Aborts once nobody waits for the answer. Its reason is a refusal, so that no fault is logged. */
export function whenCallerLeaves({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abort = (): void => controller.abort(new Refusal(408, 'too_slow'));
  if (raw.destroyed) abort();
  else raw.once('close', abort);
  return controller.signal;
}
