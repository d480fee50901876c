import { latinDigits } from './decimals';

const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

/**
 * Text as it is searched and sorted: without case, accents or apostrophes.
 * Only Latin, Greek and Cyrillic accents go; an Indic vowel sign is part of its word.
 */
export function foldText(text: string): string {
  if (/^[\w./-]+(?: [\w./-]+)*$|^$/.test(text)) return text.toLowerCase();
  return latinDigits(text.replace(/['’‘ʼʻ`´′]/g, '').normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłßđðþæœıħς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The words of a search, each of which must be found, in any order. */
export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/[ ,]/))].filter((word) => word !== '');
}
