import { isDemoDatabase } from '../demo/fillDemo';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { serveUntilStopped, withServices } from './lifetime';

export function runServe(): Promise<void> {
  return withServices(readSettings(process.env, ['PUBLIC_URL', 'SMTP_URL']), async (services) => {
    if (await isDemoDatabase(services)) {
      throw new OperatorError(
        'The demo filled this database. Point DATA_DIR or DATABASE_URL at another.',
      );
    }
    await serveUntilStopped(services, (url) => services.log.info({ url }, 'ready'));
  });
}
