import { backupLines } from '../backup/backupLines';
import { linesFromHolder } from '../backup/handOver';
import { expireBackups, keptBackupFile } from '../backup/keptBackups';
import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { systemClock } from '../clock';
import { openEngine } from '../db/openEngine';
import { readSettings } from '../settings';

export async function runBackup(chosenFile?: string): Promise<void> {
  const settings = readSettings(process.env);
  const now = systemClock.now();
  const file = chosenFile ?? keptBackupFile(settings, now);
  const handedOver = settings.DATABASE_URL ? undefined : await linesFromHolder(settings.DATA_DIR);
  if (handedOver) await writeBackup(handedOver, file).finally(() => handedOver.destroy());
  else {
    const engine = await openEngine(settings);
    await writeBackup(backupLines(engine, now), file).finally(() => engine.close());
  }
  await expireBackups(settings, now);
  console.log(file);
}

export async function runRestore(
  file: string,
  { replace = false }: { replace?: boolean },
): Promise<void> {
  const engine = await openEngine(readSettings(process.env));
  await restoreBackup(engine, file, replace).finally(() => engine.close());
  console.log(`Restored ${file}`);
}
