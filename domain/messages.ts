import type { z } from 'zod';
import { accountMessages } from './messages/accounts';
import { bookMessages } from './messages/books';
import { counterMessages } from './messages/counter';
import { customerMessages } from './messages/customers';
import { documentMessages } from './messages/documents';
import { generalMessages } from './messages/general';
import { importMessages } from './messages/imports';
import { inventoryMessages } from './messages/inventory';
import { orderMessages } from './messages/orders';
import { pairMessages } from './messages/pairs';
import { quoteMessages } from './messages/quotes';
import { reportMessages } from './messages/reports';
import { taxMessages } from './messages/taxes';
import { upkeepMessages } from './messages/upkeep';

const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const catalogue = {
  ...generalMessages,
  ...accountMessages,
  ...customerMessages,
  ...inventoryMessages,
  ...orderMessages,
  ...pairMessages,
  ...quoteMessages,
  ...bookMessages,
  ...counterMessages,
  ...reportMessages,
  ...taxMessages,
  ...importMessages,
  ...upkeepMessages,
  ...documentMessages,
} satisfies Record<string, Record<Language, string>>;

export type MessageKey = keyof typeof catalogue;
export type MessageValues = Record<string, string | number>;

/** A message before it is put into a language. */
export interface Problem {
  key: MessageKey;
  values?: MessageValues;
}

export function say(language: Language, key: MessageKey, values: MessageValues = {}): string {
  return catalogue[key][language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

/** The first language we speak in a list of tags, such as an Accept-Language header. */
export function languageOf(tags: string | undefined): Language {
  const wanted = (tags ?? '').split(',').map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

/** Options for zod's `refine` and `addIssue`, so that a schema holds no prose. */
export function because(key: MessageKey, values?: MessageValues): { params: Problem } {
  return { params: { key, values } };
}

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Words a schema's complaint. Forms use it as zod's error map, and the server for `fields`. */
export function describeIssue(issue: Issue, language: Language): string {
  const { key, values } = problemOf(issue);
  return say(language, key, values);
}

function problemOf(issue: Issue): Problem {
  if (issue.code === 'custom') return (issue.params as Problem | undefined) ?? { key: 'invalid' };
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { key: 'required' };
  }
  switch (issue.code) {
    case 'invalid_type':
      return { key: EXPECTED[issue.expected] ?? 'wrong_type' };
    case 'too_small':
      return tooSmall(issue.origin, Number(issue.minimum), issue.inclusive === true);
    case 'too_big':
      return { key: TOO_BIG[issue.origin] ?? 'at_most', values: { limit: Number(issue.maximum) } };
    case 'invalid_value':
      return { key: 'one_of', values: { choices: issue.values.join(', ') } };
    case 'invalid_format':
      return { key: FORMATS[issue.format] ?? 'invalid' };
    case 'not_multiple_of':
      return { key: 'in_steps', values: { step: issue.divisor } };
    default:
      return { key: 'invalid' };
  }
}

type KeysByName = Partial<Record<string, MessageKey>>;
const EXPECTED: KeysByName = { number: 'not_a_number', int: 'not_whole', string: 'not_text' };
const TOO_BIG: KeysByName = { string: 'too_long', array: 'too_many' };
const FORMATS: KeysByName = { email: 'not_an_email', date: 'not_a_day' };

function tooSmall(origin: string, limit: number, inclusive: boolean): Problem {
  if (origin === 'array') return { key: 'too_few', values: { limit } };
  if (origin === 'string')
    return { key: limit === 1 ? 'required' : 'too_short', values: { limit } };
  return { key: inclusive ? 'at_least' : 'above', values: { limit } };
}
