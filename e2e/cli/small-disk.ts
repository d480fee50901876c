import { spawnSync } from 'node:child_process';
import { closeSync, openSync, rmSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { tempFolder } from '../support/program';

/** A 16 MB disk in memory. The test is skipped where mounting one is not allowed. */
export function smallDisk(skip) {
  const folder = tempFolder();
  const plugIn = () => spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', folder]);
  const unplug = () => void spawnSync('umount', ['--lazy', folder]);
  if (plugIn().status !== 0) skip('this user may not mount a tmpfs');
  onTestFinished(unplug);
  const ballast = join(folder, 'ballast');
  return {
    folder,
    plugIn,
    unplug,
    fill() {
      const file = openSync(ballast, 'w');
      const write = () => writeSync(file, Buffer.alloc(2 ** 20));
      expect(() => Array.from({ length: 17 }, write)).toThrow('ENOSPC');
      closeSync(file);
    },
    free: () => rmSync(ballast),
  };
}
