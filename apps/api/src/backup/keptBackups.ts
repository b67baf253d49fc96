/** The backups in BACKUP_DIR. They expire, because an erased account must leave them by day 30. */
import { DAY_MS, HOUR_MS } from '@tajhiz/rules';
import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { RecurringJob } from '../jobs/job';
import type { Settings } from '../settings';

export const BACKUPS_KEPT_MS = 7 * DAY_MS;
const KEPT_NAME = /^backup-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.jsonl\.gz(\.part)?$/;

function backupFolder(settings: Settings): string {
  return settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups');
}

export function keptBackupFile(settings: Settings, now: Date): string {
  return join(
    backupFolder(settings),
    `backup-${now.toISOString().replace(/:|\.\d+/g, '')}.jsonl.gz`,
  );
}

/** Goes by the time in the name, which copying a file does not change. Other files are left alone. */
export async function expireBackups(settings: Settings, now: Date): Promise<void> {
  const folder = backupFolder(settings);
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    if (!KEPT_NAME.test(name)) continue;
    const madeAt = Date.parse(name.replace(KEPT_NAME, '$1:$2:$3Z'));
    if (now.getTime() - madeAt >= BACKUPS_KEPT_MS) await rm(join(folder, name), { force: true });
  }
}

export const backupExpiry: RecurringJob = {
  name: 'backup-expiry',
  everyMs: HOUR_MS,
  run: ({ settings, clock }) => expireBackups(settings, clock.now()),
};
