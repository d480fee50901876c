// A workbook stores a number apart from how it is shown, and the reader gives only the number.

/** Of the formats that a workbook does not spell out, those with two decimals. */
const TWO_DECIMALS = [2, 4, 7, 8, 39, 40, 43, 44];
const NUMBER_CELL =
  /<c\s([^<>]{0,200})>((?:<f[^<>]{0,200}>[^<]{0,500}(?:<\/f>)?)?)<v>([-\d.Ee+]{1,30})<\/v>/g;

const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`(?:^|\\s)${name}="([^"]*)"`).exec(tag)?.[1];

/** The number format of each cell style. */
export function formatsIn(stylesXml: string): string[] {
  const spelled = new Map(
    [...stylesXml.matchAll(/<numFmt\s[^<>]{0,500}>/g)].map(([tag]) => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode')?.replaceAll('&quot;', '"'),
    ]),
  );
  const cellStyles = stylesXml.slice(stylesXml.indexOf('<cellXfs'), stylesXml.indexOf('</cellXfs'));
  return [...cellStyles.matchAll(/<xf\b[^<>]{0,500}>/g)].map(([tag]) => {
    const id = attribute(tag, 'numFmtId');
    return spelled.get(id) ?? (TWO_DECIMALS.includes(Number(id)) ? '0.00' : '');
  });
}

/**
 * Gives a code the zeros that it is shown with, and rounds a figure to the two or three decimals
 * that it is shown with. Fewer are not taken: they would hide a price's cents or a quarter dioptre.
 * The currency signs of the formats in use are added to `signs`.
 */
export function asShown(sheetXml: string, formats: readonly string[], signs: Set<string>): string {
  if (!formats.some((format) => format.includes('0'))) return sheetXml;
  return sheetXml.replace(NUMBER_CELL, (cell, tag: string, formula: string, stored: string) => {
    const format = formats[Number(/(?:^|\s)s="(\d+)"/.exec(tag)?.[1])];
    if (!format || /\bt="(?!n")/.test(tag)) return cell;
    const [positive = ''] = format.replaceAll('[$', '[').split(';');
    for (const sign of positive.match(/\p{Sc}/gu) ?? []) signs.add(sign);

    if (/^0{2,}$/.test(format) && /^\d+$/.test(stored) && stored.length < format.length)
      return `<c ${tag.replace(/\bt="n"/, '')} t="str"><v>${stored.padStart(format.length, '0')}</v>`;
    const decimals = /0\.(0{2,3})(?![0#?%E])/.exec(positive)?.[1]?.length;
    if (!decimals || positive.includes('%')) return cell;
    const units = Math.round(Number((Math.abs(Number(stored)) * 10 ** decimals).toPrecision(15)));
    return `<c ${tag}>${formula}<v>${(Math.sign(Number(stored)) * units) / 10 ** decimals}</v>`;
  });
}
