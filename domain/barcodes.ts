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

function asGtin(digits: string | undefined): string | null {
  if (!digits || !/^(\d{8}|\d{12,14})$/.test(digits)) return null;
  const isValid = checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
  return isValid ? digits.padStart(14, '0') : null;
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

export function skuKey(sku: string): string {
  return sku.trim().normalize('NFC').toUpperCase().toLowerCase();
}
