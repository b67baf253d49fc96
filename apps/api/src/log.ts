import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;
/** A pipe keeps a write of up to 4 KiB whole, so the lines of several processes never mix. */
const MAX_WRITE_LENGTH = 4000;

/**
 * An error without what it may quote. PostgreSQL puts rows in `detail` and values in the messages of
 * data exceptions, and mail servers repeat the recipient.
 */
export function describeError(error: unknown): {
  type: string;
  message: string;
  code?: string;
  stack: string;
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const code = 'code' in error ? String(error.code) : undefined;
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    code,
    message: DATA_EXCEPTION.test(code ?? '')
      ? 'Data exception'
      : error.message.slice(0, 1000).replace(/\S+@\S+/g, '[address]'),
    stack: frames.join('\n'),
  };
}

function leftOut(): undefined {}

/** Standard output, written once for each turn of the event loop and not once for each request. */
function gatheredOutput(): DestinationStream {
  const output = destination({ sync: true });
  let lines = '';
  function flush(): void {
    if (lines) output.write(lines);
    lines = '';
  }
  process.once('exit', flush);
  return {
    write(line) {
      if (lines.length + line.length > MAX_WRITE_LENGTH) flush();
      if (!lines) setImmediate(flush);
      lines += line;
    },
  };
}

/** JSON lines that never hold personal data: no user id, address, query string or body. */
export function createLog(settings: Settings, logTo = gatheredOutput()): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: { pid: process.pid },
      // Fastify and its plugins log these, and each may hold a query string.
      serializers: { err: describeError, req: leftOut, res: leftOut, path: leftOut },
    },
    logTo,
  );
}
