import cluster from 'node:cluster';
import { readSettings } from '../settings';

/** Each part loads on demand, so that a supervisor holds none of the server's code. */
export async function runServe(): Promise<void> {
  const settings = readSettings(process.env, ['PUBLIC_URL', 'SMTP_URL']);
  if (settings.PROCESSES > 1 && cluster.isPrimary) {
    return (await import('./processes')).superviseServers(settings);
  }
  return (await import('./serveOne')).serveOne(settings);
}
