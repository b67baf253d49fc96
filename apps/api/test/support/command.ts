/** The `tajhiz` command as a process of its own, for tests that kill it or read what it prints. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shippedFile } from '../../src/paths';

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'tajhiz-'));

/** `program` is a built `tajhiz`, which then runs away from the sources. */
function spawnCommand(args: string[], environment: Record<string, string>, program?: string) {
  const entry = program ? [program] : ['--import=tsx', 'src/cli.ts'];
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: program ? tmpdir() : shippedFile(''),
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  return {
    child,
    printed,
    ended: once(child, 'close').then(([status]) => ({ status, ...printed })),
  };
}

/** Runs to its end, and gives `{ status, stdout, stderr }`. */
export function runCommand(args: string[], environment: Record<string, string>, program?: string) {
  return spawnCommand(args, environment, program).ended;
}

/** Starts `demo` or `serve`, and waits until it prints its address. */
export async function startCommand(
  name: 'demo' | 'serve',
  environment: Record<string, string>,
  program?: string,
) {
  const { child, printed, ended } = spawnCommand([name], environment, program);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(printed.stdout);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(`${name} ended: ${stderr}`)));
  });
  return {
    url,
    printed,
    end(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
