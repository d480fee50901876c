import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder } from './program';

const SHIFTED_DATE = `
const { readFileSync } = require('node:fs');
const realNow = Date.now;
Date.now = () => realNow() + Number(readFileSync(__dirname + '/shift', 'utf8'));
globalThis.Date = new Proxy(Date, {
  construct: (Real, parts, kind) =>
    Reflect.construct(Real, parts.length > 0 ? parts : [Date.now()], kind),
});`;

/** A clock for the processes that are given its `env`. It can be set while they run. */
export function ownClock() {
  const folder = tempFolder();
  const preload = join(folder, 'clock.cjs');
  writeFileSync(preload, SHIFTED_DATE);
  function shift(milliseconds: number) {
    writeFileSync(join(folder, 'next'), String(milliseconds));
    renameSync(join(folder, 'next'), join(folder, 'shift'));
  }
  shift(0);
  return {
    env: { NODE_OPTIONS: `--require "${preload}"` },
    shiftDays: (days: number) => shift(Math.round(days * 86_400_000)),
    set: (instant: string) => shift(Date.parse(instant) - Date.now()),
  };
}
