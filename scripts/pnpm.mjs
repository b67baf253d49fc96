/** Installs the workspace, then runs pnpm with the given arguments. It needs nothing but Node. */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const { packageManager } = JSON.parse(readFileSync(new URL('package.json', root), 'utf8'));

// The `prepare` script is for packing and for installs from git. pnpm's own install runs it too.
const isPnpmInstalling =
  process.env.npm_lifecycle_event === 'prepare' &&
  process.env.npm_config_user_agent?.startsWith('pnpm');

function pnpm(...args) {
  const { status } = spawnSync('npx', ['--yes', '--prefer-offline', packageManager, ...args], {
    cwd: root,
    // Progress goes to stderr, which keeps the output of `npm pack --json` readable.
    stdio: ['inherit', process.env.npm_lifecycle_event === 'prepare' ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      DO_NOT_TRACK: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      TURBO_TELEMETRY_DISABLED: '1',
      // The flags of an outer `npm install` are not meant for this workspace.
      npm_config_global: 'false',
      npm_config_dry_run: 'false',
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** pnpm keeps a copy of the lockfile that it installed. Asking it would cost seconds at each start. */
function isInstalled() {
  const installed = new URL('node_modules/.pnpm/lock.yaml', root);
  return (
    existsSync(installed) &&
    readFileSync(installed).equals(readFileSync(new URL('pnpm-lock.yaml', root)))
  );
}

if (!isPnpmInstalling) {
  if (!isInstalled())
    pnpm(
      'install',
      '--frozen-lockfile',
      '--ignore-scripts',
      '--prod=false',
      '--config.confirm-modules-purge=false',
      '--loglevel=error',
    );
  pnpm(...process.argv.slice(2));
}
