import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  return { uid: Number(output('id', '-u', 'nobody')), gid: Number(output('id', '-g', 'nobody')) };
}

/** A new cluster in a temporary folder, from the binaries that `pg_config` names. */
export async function startScratchPostgres({ durable = false } = {}) {
  const binaries = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'tajhiz-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (name, ...args) =>
    execFileSync(join(binaries, name), args, {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const control = (...args) =>
    run('pg_ctl', '-D', folder, '-l', join(folder, 'log'), '-w', ...args);

  const port = await freePort();
  run(
    'initdb',
    '-D',
    folder,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  const settings = [
    "listen_addresses = '127.0.0.1'",
    `port = ${port}`,
    "unix_socket_directories = ''",
    'max_connections = 200',
    'random_page_cost = 1.1',
    ...(durable
      ? ['shared_buffers = 1GB', 'work_mem = 32MB', 'effective_cache_size = 4GB', 'jit = off']
      : ['fsync = off']),
  ];
  appendFileSync(join(folder, 'postgresql.conf'), `${settings.join('\n')}\n`);
  control('start');
  // Not a superuser, as on a managed database.
  const connection = ['-h', '127.0.0.1', '-p', String(port), '-U', 'postgres'];
  run('createuser', ...connection, '--createdb', '--createrole', 'tajhiz');
  run('createdb', ...connection, '--owner', 'tajhiz', 'tajhiz');

  return {
    url: `postgres://tajhiz@127.0.0.1:${port}/tajhiz`,
    /** Stops without a checkpoint, as a crash would, and starts again. */
    crashAndRestart: () => control('-m', 'immediate', 'restart'),
    remove() {
      control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
