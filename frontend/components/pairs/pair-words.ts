import { labStageOf } from '@optical-shop/domain/lab';
import type { ReadingField } from '@optical-shop/domain/lens-check';
import { say } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import type { Pair, PairCheck, PairLab } from '@optical-shop/domain/pairs';
import type { TFunction } from 'i18next';
import type { ShopFormat } from '../../hooks/useShopFormat';
import { currentLanguage } from '../../services/language';

/** Such as "Pair 2 · Near". */
export function pairName(t: TFunction, { pairs }: Order, pair: Pair): string {
  const number = pairs.findIndex(({ id }) => id === pair.id) + 1;
  const name = pairs.length > 1 ? t('course.pair', { number }) : t('course.glasses');
  return pair.use ? `${name} · ${say(currentLanguage(), `doc_use_${pair.use}`)}` : name;
}

type Part = ReadingField extends `${'r' | 'l'}_${infer Name}` ? Name : never;

export const partOf = (field: ReadingField): Part => field.slice(2) as Part;

/** Such as "Right AXIS". */
export function readingName(field: ReadingField): string {
  const language = currentLanguage();
  const eye = say(language, field.startsWith('r') ? 'doc_right' : 'doc_left');
  return `${eye} ${say(language, `doc_${partOf(field)}`)}`;
}

export function checkTitle(t: TFunction, { passed, outcome }: PairCheck): string {
  return t(`course.check.${outcome ?? (passed ? 'passed' : 'failed')}`);
}

export function failuresText(t: TFunction, failures: readonly ReadingField[]): string {
  const fields = failures.map(readingName).join(', ');
  return t('course.check.outOf', { fields });
}

export const LAB_FIELDS = [
  'lab',
  'lab_reference',
  'sent_on',
  'expected_on',
  'received_on',
] as const;

export function labFact(
  t: TFunction,
  { day }: ShopFormat,
  lab: PairLab,
  field: keyof PairLab,
): string {
  const [name, value] = [t(`course.lab.${field}`), lab[field]];
  if (value === null) return t('course.lab.cleared', { field: name });
  return `${name}: ${field.endsWith('_on') ? day(value) : value}`;
}

export function labStepTitle(t: TFunction, before: PairLab, after: PairLab): string {
  const stage = labStageOf(after);
  if (stage === labStageOf(before) || stage === 'to_send') return t('course.lab.details');
  return t(stage === 'at_lab' ? 'course.lab.send' : 'course.lab.received');
}
