import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../http/refusal';
import type { Job } from './job';
import type { JobAnswer, JobCall } from './job-thread';
import { tooLarge } from './table';

const resourceLimits = { maxYoungGenerationSizeMb: 32, maxOldGenerationSizeMb: 512 };

/** A job on a thread of its own, or without the built script on this one. One call at a time. */
export async function startJob(script: URL | undefined): Promise<Job & { end(): void }> {
  if (!script) return { ...(await import('./job')).newJob(), end: () => undefined };

  const thread = new Worker(script, { resourceLimits });
  let death: Error | undefined;
  thread.on('error', (error: NodeJS.ErrnoException) => {
    death = error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge('file_too_heavy') : error;
  });

  async function ask<Value>(...call: JobCall): Promise<Value> {
    if (death) throw death;
    thread.postMessage(call);
    const [answer] = (await once(thread, 'message').catch((error: unknown) => {
      throw death ?? error;
    })) as [JobAnswer];
    if ('refusal' in answer) throw new Refusal(...answer.refusal);
    if ('fault' in answer) throw answer.fault;
    return answer.value as Value;
  }

  return {
    open: (order) => ask('open', order),
    learn: (lesson) => ask('learn', lesson),
    step: (lesson, count) => ask('step', lesson, count),
    rewind: (done) => ask('rewind', done),
    result: () => ask('result'),
    end: () => void thread.terminate(),
  };
}
