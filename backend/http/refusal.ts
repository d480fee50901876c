import type { RefusalBody } from '@optical-shop/domain/fields';
import {
  say,
  type Language,
  type MessageKey,
  type MessageValues,
  type Problem,
} from '@optical-shop/domain/messages';

interface Particulars {
  /** The wording, when it is not the one named like the code. */
  key?: MessageKey;
  values?: MessageValues;
  /** The fields that the message belongs beside. */
  fields?: readonly string[];
  details?: RefusalBody['details'];
}

/** A request that we understood and turn down. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: MessageKey,
    readonly particulars: Particulars = {},
  ) {
    super(code);
  }

  bodyIn(language: Language): RefusalBody {
    const { key = this.code, values, fields, details } = this.particulars;
    const message = say(language, key, values);
    const byField = fields && Object.fromEntries(fields.map((field) => [field, message]));
    return { code: this.code, message, fields: byField, details };
  }
}

/** Also what another shop's id reads as. `field` names an id that came in the body. */
export function notFound(field?: string): Refusal {
  return new Refusal(404, 'not_found', { fields: field === undefined ? undefined : [field] });
}

export function found<Row>(row: Row | undefined, field?: string): Row {
  if (row === undefined) throw notFound(field);
  return row;
}

export function invalidField(field: string, { key, values }: Problem): Refusal {
  return new Refusal(422, 'invalid', { key, values, fields: [field] });
}
