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

let room = Buffer.alloc(0);

/** Good until the next call, so that a report does not leave thousands of buffers behind. */
export function numbersOfPack(pack: string): Numbers {
  if (pack.startsWith('[')) return new Float64Array(JSON.parse(pack) as number[]);
  if (room.length < pack.length) room = Buffer.alloc(pack.length);
  return new Int32Array(room.buffer, 0, room.write(pack, 'base64') / 4);
}
