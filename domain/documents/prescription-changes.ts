import type { Language } from '../messages';
import type { Refraction } from '../prescriptions';
import { wordsFor } from './model';
import { prescriptionCells } from './prescription';

function namedFigures(language: Language, values: Refraction): Map<string, string | null> {
  const word = wordsFor({ language });
  const { headings, rows, remarks } = prescriptionCells(language, values);
  const names = [...headings, word('doc_prism'), word('doc_lens_brand')];
  const ofEyes = rows.flatMap(({ eye, cells, prism, brand }) =>
    [...cells, prism, brand].map((figure, at) => [`${eye} ${names[at]}: `, figure] as const),
  );
  // The PDs of both eyes carry their own names.
  return new Map([...ofEyes, ['', remarks.join(' · ') || null]]);
}

/** What a correction changed, such as "Right SPH: −2.25 → −2.50". */
export function prescriptionChanges(
  language: Language,
  before: Refraction,
  after: Refraction,
): string[] {
  const earlier = namedFigures(language, before);
  return [...namedFigures(language, after)].flatMap(([name, figure]) => {
    const was = earlier.get(name) ?? null;
    return was === figure ? [] : `${name}${was ?? '—'} → ${figure ?? '—'}`;
  });
}
