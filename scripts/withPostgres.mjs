/**
 * Runs a command beside a throwaway PostgreSQL on loopback, whose address is in TEST_DATABASE_URL.
 * If that is already set, the command uses that server. `--durable` keeps fsync on, for timings.
 */
import { spawnSync } from 'node:child_process';
import { startScratchPostgres } from './scratchPostgres.mjs';

const durable = process.argv[2] === '--durable';
const [command, ...args] = process.argv.slice(durable ? 3 : 2);
const postgres = process.env.TEST_DATABASE_URL ? null : await startScratchPostgres({ durable });
// Ctrl-C reaches the command too. Staying alive lets this script stop the database after it.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres?.url ?? process.env.TEST_DATABASE_URL },
});
postgres?.remove();
process.exitCode = status ?? 1;
