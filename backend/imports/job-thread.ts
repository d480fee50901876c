// The thread on which a file is read and judged, so that the server goes on selling.
import { parentPort } from 'node:worker_threads';
import { Refusal } from '../http/refusal';
import { newJob, type Job } from './job';

export type JobCall = [method: keyof Job, ...values: unknown[]];
export type JobAnswer =
  { value: unknown } | { refusal: ConstructorParameters<typeof Refusal> } | { fault: unknown };

const job = newJob();

async function answer([method, ...values]: JobCall): Promise<JobAnswer> {
  try {
    return { value: await (job[method] as (...given: unknown[]) => unknown)(...values) };
  } catch (fault) {
    if (!(fault instanceof Refusal)) return { fault };
    return { refusal: [fault.status, fault.code, fault.particulars] };
  }
}

parentPort?.on('message', (call: JobCall) => {
  void answer(call).then((outcome) => parentPort?.postMessage(outcome));
});
