import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** As docs/tablets.md states them. */
const OLDEST = ['safari15.4', 'ios15.4', 'chrome100', 'firefox115'];

/** What esbuild cannot see: a lookbehind in a string, and built-ins that came after Safari 15.4. */
const TOO_NEW =
  /\(\?<[=!]|\.(?:toSorted|toReversed|toSpliced|isWellFormed|checkVisibility)\(|\b(?:(?:Object|Map)\.groupBy|Promise\.(?:withResolvers|try)|Array\.fromAsync|AbortSignal\.(?:timeout|any))\(/;

/**
 * The first thing in a script that the oldest browsers lack, if there is any.
 * @param {string} script
 * @returns {Promise<string | undefined>}
 */
export async function tooNewIn(script) {
  // Not imported above, since `npm start` loads this file before it installs anything.
  const { transformSync } = await import('esbuild');
  /** @type {(target: string | string[]) => string[]} */
  const linesFor = (target) =>
    transformSync(script, {
      target,
      // They all have \p{L}. esbuild asks for the newest Unicode tables too.
      supported: { 'regexp-unicode-property-escapes': true },
      logLevel: 'silent',
    }).code.split('\n');
  const written = linesFor('esnext');
  const lowered = new Set(linesFor(OLDEST));
  return written.find((line) => TOO_NEW.test(line) || !lowered.has(line))?.trim();
}

/**
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function refuseTooNew(folder) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const line = name.endsWith('.js') && (await tooNewIn(readFileSync(join(folder, name), 'utf8')));
    if (line) throw new Error(`${name} is too new for ${OLDEST.join(', ')}: ${line.slice(0, 200)}`);
  }
}
