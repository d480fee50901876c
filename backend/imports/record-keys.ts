// An export names a record by the start of its id, which is unique and in the order of time. An
// import gives the new record an id with the same start. So a later file finds it again, and
// prescriptions of one day keep their order, whichever file brings them.
import { randomUUID } from 'node:crypto';
import { newId } from '../db/columns';

export const KEY_LENGTH = 26;
const OUR_KEY = /^0[\da-f]{7}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{2}$/;

export function idFor(key: string | undefined): string {
  return key && OUR_KEY.test(key) ? key + randomUUID().slice(KEY_LENGTH) : newId();
}

export interface Keyed {
  id: string;
  /** The key under which this file has already met the record. */
  key?: string | null;
}

const keyOf = ({ id, key }: Keyed): string => key ?? id.slice(0, KEY_LENGTH);

export function withKey<Known extends Keyed>(
  alike: readonly Known[],
  key: string | undefined,
): Known | undefined {
  return key === undefined ? undefined : alike.find((known) => keyOf(known) === key);
}

/** The records that no other key of the file stands for. */
export function notSpokenFor<Known extends Keyed>(
  alike: readonly Known[],
  key: string | undefined,
  keysInFile: ReadonlySet<string>,
): readonly Known[] {
  return key === undefined ? alike : alike.filter((known) => !keysInFile.has(keyOf(known)));
}
