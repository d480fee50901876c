import { languageOf, type Language } from '@optical-shop/domain/messages';
import type { TFunction } from 'i18next';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { i18n } from '../services/language';

interface Wording {
  t: TFunction;
  language: Language;
}

/** Most texts have no blanks to fill, and are looked up once. */
function wordingOf(translate: TFunction, language: string): Wording {
  const lookUp = translate as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  const t: typeof lookUp = (key, values) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key));
  return { t: t as TFunction, language: languageOf(language) };
}

const WordingContext = createContext(wordingOf(i18n.t, i18n.language));

/** react-i18next's hook copies the whole of i18next for each caller, so it is called only here. */
export function WordingProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n: current } = useI18next();
  return <WordingContext value={wordingOf(t, current.language)}>{children}</WordingContext>;
}

export function useTranslation(): Wording {
  return use(WordingContext);
}
