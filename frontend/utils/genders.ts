import type { TFunction } from 'i18next';

export const GENDERS = ['female', 'male', 'other'] as const;

/** An imported record may hold any other word, which is shown as it is. */
export function genderName(t: TFunction, gender: string): string {
  const known = GENDERS.find((name) => name === gender);
  return known ? t(`customers.genders.${known}`) : gender;
}
