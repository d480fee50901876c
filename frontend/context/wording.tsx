import type { Language } from '@optical-shop/domain/messages';
import type { TFunction } from 'i18next';
import { createContext, use, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { currentLanguage, i18n, onLanguageChange } from '../services/language';

interface Wording {
  t: TFunction;
  language: Language;
}

/** Texts with blanks have no end of forms, so the memory of them starts afresh at this size. */
const MOST_KNOWN = 2000;

/** i18next's look-up is slow beside the drawing of a text, and most texts are asked for again. */
function wordingOf(language: Language): Wording {
  const lookUp = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const known = new Map<string, string>();
  const t: typeof lookUp = (key, values) => {
    const asked = values ? key + JSON.stringify(values) : key;
    const text = known.get(asked) ?? lookUp(key, values);
    if (known.size >= MOST_KNOWN) known.clear();
    known.set(asked, text);
    return text;
  };
  return { t: t as TFunction, language };
}

const WordingContext = createContext(wordingOf(currentLanguage()));

export function WordingProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useSyncExternalStore(onLanguageChange, currentLanguage);
  return <WordingContext value={wordingOf(language)}>{children}</WordingContext>;
}

export function useTranslation(): Wording {
  return use(WordingContext);
}
