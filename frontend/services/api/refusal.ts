import { refusalSchema, type RefusalBody } from '@optical-shop/domain/fields';
import { isAxiosError } from 'axios';
import { i18n } from '../language';

/** Why a request failed, in words that can be shown. Status 0 means that no answer came. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: NonNullable<RefusalBody['fields']>;
  readonly details: NonNullable<RefusalBody['details']>;

  constructor(status: number, { code, message, fields = {}, details = {} }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  get isWorthRetrying(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

/** What a proxy answers for a server that is down. */
const GATEWAY_FAILURES = [502, 503, 504];

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const unexpected = { code: 'unexpected', message: i18n.t('common.failure.unexpected') };
  if (!isAxiosError(error)) return new Refusal(500, unexpected);

  const { response } = error;
  const body = refusalSchema.safeParse(response?.data);
  if (response && body.success) return new Refusal(response.status, body.data);
  if (response && !GATEWAY_FAILURES.includes(response.status)) {
    return new Refusal(response.status, unexpected);
  }
  return new Refusal(0, { code: 'unreachable', message: i18n.t('common.failure.unreachable') });
}
