import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { findOnPath } from '../../scripts/chromium.js';

/** Why this machine cannot make a network of its own, if it cannot. */
export function whyNoOwnNetwork() {
  const missing = ['unshare', 'nsenter', 'ip', 'curl', 'certutil'].filter(
    (tool) => !findOnPath(tool),
  );
  if (missing.length > 0) return `It needs Linux, with ${missing.join(', ')}.`;
  const trial = spawnSync('unshare', ['--net', 'ip', 'link', 'add', 'type', 'veth']);
  return trial.status === 0 ? undefined : 'It needs the right to make a network namespace.';
}

/** A network namespace. It lasts while `cat` waits for input, so it cannot outlive the test. */
async function newMachine() {
  const keeper = spawn('unshare', ['--net', 'sh', '-c', 'echo made; exec cat']);
  await once(keeper.stdout, 'data');
  const inside = ['nsenter', `--net=/proc/${keeper.pid}/ns/net`];
  const run = async (...command: string[]) =>
    (await promisify(execFile)('nsenter', [...inside.slice(1), ...command])).stdout;
  const ip = (words: string) => run('ip', ...words.split(' '));
  await ip('link set lo up');
  return { pid: keeper.pid, inside, run, ip, remove: () => keeper.stdin.end() };
}

/** A computer at 192.168.77.1 and a tablet, joined by a cable and to nothing else. */
export async function ownNetwork() {
  const [computer, tablet] = await Promise.all([newMachine(), newMachine()]);
  await computer.ip(`link add name wifi type veth peer name wifi netns ${tablet.pid}`);
  for (const [index, machine] of [computer, tablet].entries()) {
    await machine.ip(`address add 192.168.77.${index + 1}/24 dev wifi`);
    await machine.ip('link set wifi addrgenmode none');
    await machine.ip('link set wifi up');
  }
  // Chromium drops its requests when the network changes. So the link gives itself no IPv6 address
  // seconds later, and is handed over only once the kernel has announced it.
  for (const machine of [computer, tablet]) {
    while (!(await machine.ip('link show wifi')).includes('state UP')) await setTimeout(50);
  }
  return { computer, tablet, remove: () => [computer, tablet].forEach((one) => one.remove()) };
}
