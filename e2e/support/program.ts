import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUILT_CLI = fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url));

/** The developer's own settings must never point a test at a real database or mail server. */
export const NO_SETTINGS = {
  DATABASE_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  PUBLIC_URL: '',
  OPEN_SIGN_UP: '',
  BACKUP_DIR: '',
};

type Env = Record<string, string>;

const folders: string[] = [];

/** An empty folder that is removed when the process ends. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'optical-shop-'));
  folders.push(folder);
  return folder;
}

export function removeTempFolders(): void {
  for (const folder of folders.splice(0)) {
    try {
      rmSync(folder, { recursive: true, force: true });
    } catch (error) {
      // The backup job of a server that a test has killed may still be writing there.
      if ((error as NodeJS.ErrnoException).code !== 'ENOTEMPTY') throw error;
    }
  }
}
process.on('exit', removeTempFolders);

function launch(args: string[], env: Env, cli = BUILT_CLI, through: string[] = []) {
  const [program = '', ...rest] = [...through, process.execPath, cli, ...args];
  const child = spawn(program, rest, {
    env: { ...process.env, ...NO_SETTINGS, ...env },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
  const ended = once(child, 'close').then(([code]) => code as number | null);
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  void ended.then(() => process.off('exit', kill));
  return { child, printed, ended };
}

/** Runs the built `optical-shop` to its end. */
export async function runCli(args: string[], env: Env = {}) {
  const { printed, ended } = launch(args, env);
  return { code: await ended, ...printed };
}

interface ServerOptions {
  dataDir?: string;
  flags?: string[];
  env?: Env;
  /** Another build's cli.js. */
  cli?: string;
  /** A command that turns into the server, such as `nohup`. */
  through?: string[];
}

/** Starts the built server on a free port, and resolves once it listens. */
export async function startServer(options: ServerOptions = {}) {
  const { dataDir = tempFolder(), flags = [], env = {}, cli, through } = options;
  const args = ['serve', '--port', '0', '--data', dataDir, ...flags];
  const { child, printed, ended } = launch(args, env, cli, through);
  const output = () => printed.stdout + printed.stderr;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\s/.exec(printed.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    url,
    dataDir,
    pid: child.pid as number,
    output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** The sign-in that `demo` and `serve --demo` print. */
export function credentialsIn(output: string) {
  const [, email = '', password = ''] = /^email: (.+)\npassword: (.+)$/m.exec(output) ?? [];
  return { email, password };
}
