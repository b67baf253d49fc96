import { SECOND_MS } from '@tajhiz/rules';
import type { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import type { DocumentName, Particulars } from './documents';

/** The thread holds the library and its fonts, so it ends soon after its last document. */
const IDLE_MS = 20 * SECOND_MS;
/** A longer queue would outlast the 15 seconds for which the app waits. */
const MOST_WAITING = 20;

let printer: Promise<Piscina> | undefined;

async function openPrinter(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./pdfThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
}

/** Draws a document on a thread of its own, so that no other request waits for it. */
export async function printPdf<Name extends DocumentName>(
  name: Name,
  ...particulars: Particulars[Name]
): Promise<Uint8Array> {
  const pool = await (printer ??= openPrinter());
  if (pool.queueSize >= MOST_WAITING) throw new Refusal('unavailable');
  return pool.run({ name, particulars });
}
