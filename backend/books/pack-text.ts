// A pack of numbers is stored as 32-bit integers in base64, which is read many times quicker than
// JSON. One that holds a larger number stays JSON. Both are exact.

export type Numbers = Int32Array | Float64Array;

export function compact(json: string): string {
  const numbers = JSON.parse(json) as number[];
  if (!numbers.every((number) => (number | 0) === number)) return json;
  const bytes = Buffer.alloc(4 * numbers.length);
  numbers.forEach((number, at) => bytes.writeInt32LE(number, 4 * at));
  return bytes.toString('base64');
}

export function numbersOfPack(pack: string): Numbers {
  if (pack.startsWith('[')) return new Float64Array(JSON.parse(pack) as number[]);
  const { buffer, byteOffset, length } = Buffer.from(pack, 'base64');
  return new Int32Array(buffer, byteOffset, length / 4);
}
