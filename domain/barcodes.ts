const GROUP_SEPARATOR = '\u001d';

/** What a scanner may put first to name the symbology, such as `]d2` for a GS1 DataMatrix. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

/** GS1 fields that need no separator after them: their whole length, by their first two digits. */
const FIXED_LENGTHS: Partial<Record<string, number>> = {
  '00': 20,
  '01': 16,
  '02': 16,
  '11': 8,
  '12': 8,
  '13': 8,
  '15': 8,
  '16': 8,
  '17': 8,
  '20': 4,
};

/** The digit that completes a GTIN. */
export function checkDigit(digits: string): number {
  const weighted = [...digits].reverse().map((digit, at) => Number(digit) * (at % 2 ? 1 : 3));
  return (10 - (weighted.reduce((sum, value) => sum + value, 0) % 10)) % 10;
}

/** A UPC-E is a UPC-A without a run of zeros. Its seventh digit says where they go. */
function expandUpcE(code: string): string {
  const [place, check] = [Number(code[6]), code.slice(7)];
  if (place <= 2) return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place <= 4) return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${place}${check}`;
}

function asGtin(digits: string | undefined): string | null {
  if (!digits || !/^(\d{8}|\d{12,14})$/.test(digits)) return null;
  // UPC-E comes first: no maker's EAN-8 starts with a zero.
  const readings = /^0\d{7}$/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  const valid = readings.find((code) => checkDigit(code.slice(0, -1)) === Number(code.slice(-1)));
  return valid?.padStart(14, '0') ?? null;
}

/** Field 01 of a GS1 code as a scanner sends it, with no brackets. */
function productField(code: string): string | undefined {
  for (let rest of code.split(GROUP_SEPARATOR)) {
    for (;;) {
      const product = /^01(\d{14})(?=\d\d|$)/.exec(rest);
      if (product) return product[1];
      const length = FIXED_LENGTHS[rest.slice(0, 2)];
      if (!length || !/^\d+$/.test(rest.slice(0, length))) break;
      rest = rest.slice(length);
    }
  }
  return undefined;
}

/** The 14-digit GTIN that a code spells or holds, if it has a valid one. */
export function gtinOf(scanned: string): string | null {
  const code = scanned.trim().replace(SYMBOLOGY_PREFIX, '');
  return (
    asGtin(code) ??
    asGtin(/^(?:\(\d{2,4}\).*)?\(01\) ?(\d{14})(?!\d)/.exec(code)?.[1]) ??
    asGtin(/^https?:\/\/\S+?\/01\/(\d{8,14})(?:[/?]|$)/i.exec(code)?.[1]) ??
    asGtin(productField(code))
  );
}

/** Two barcodes name the same item when their keys are equal. */
export function barcodeKey(code: string): string {
  return gtinOf(code) ?? code.trim();
}

/** What to keep on an item: a GS1 code also holds the lot and expiry of one box, which are left out. */
export function productCode(scanned: string): string {
  const code = scanned.trim();
  const gtin = asGtin(code) ? null : gtinOf(code);
  return gtin?.replace(/^0/, '') ?? code;
}

/** What a search finds an item by. A GTIN's 14 digits hold each shorter spelling but a UPC-E. */
export function searchedCodes(barcode: string): string {
  const gtin = gtinOf(barcode);
  if (!gtin) return barcode;
  return barcode.length === 8 && !gtin.endsWith(barcode) ? `${gtin} ${barcode}` : gtin;
}

export function skuKey(sku: string): string {
  return sku.trim().normalize('NFC').toUpperCase().toLowerCase();
}
