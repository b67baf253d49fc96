import { BRAND, SECOND_MS } from '@tajhiz/rules';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SendMailOptions } from 'nodemailer';
import { JOBS_AT_ONCE } from '../jobs/job';
import { perServer, type Services } from '../services';
import { senderOf, type Settings } from '../settings';
import { letterAsHtml, letterAsText, type Letter } from './letter';

// Well under a job's time limit, so that a stalled send is not started again while it still runs.
const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

const smtpTransport = perServer(async ({ settings }) =>
  (await import('nodemailer')).createTransport({
    url: settings.SMTP_URL,
    // A run of letters shares its connections. None waits for one, and the job queue does the retries.
    pool: true,
    maxConnections: JOBS_AT_ONCE,
    maxRequeues: 0,
    // An open connection keeps a stopping server alive.
    idleTimeout: SECOND_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }),
);

function mailFolder(settings: Settings): string {
  return join(settings.DATA_DIR, 'mail');
}

/** Stands for an address or an account in a file's name. */
function tagOf(text = ''): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

async function keepInFolder(
  { settings, clock }: Services,
  letter: Letter,
  message: SendMailOptions,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const name = `${clock.now().getTime()}-${randomUUID().slice(0, 8)}-${tagOf(letter.userId)}-${tagOf(letter.to)}.eml`;
  await mkdir(mailFolder(settings), { recursive: true, mode: 0o700 });
  await writeFile(join(mailFolder(settings), name), composed.message);
}

/** Sends over SMTP. The demo may have no mail server, and then prints the letter and files it. */
export async function postLetter(services: Services, letter: Letter): Promise<void> {
  const message: SendMailOptions = {
    from: { name: BRAND[letter.language], address: senderOf(services.settings) },
    to: { name: '', address: letter.to },
    subject: letter.subject,
    text: letterAsText(letter),
    html: letterAsHtml(letter),
  };
  if (services.settings.SMTP_URL)
    return void (await (await smtpTransport(services)).sendMail(message));
  if (!letter.leaveNoCopy) await keepInFolder(services, letter, message);
  console.log(`\nMail to ${letter.to}: ${letter.subject}\n${letterAsText(letter)}\n`);
}

/** Removes the demo's files of the letters to an account, at its address and at former ones. */
export async function discardFiledLetters(
  settings: Settings,
  address: string,
  userId: string,
): Promise<void> {
  const folder = mailFolder(settings);
  if (!existsSync(folder)) return;
  const files = (await readdir(folder)).map((name) => {
    const [, , account, to] = name.split(/[-.]/);
    return { name, account, to };
  });
  const [own, nobody, current] = [tagOf(userId), tagOf(), tagOf(address)];
  const used = new Set(files.filter((file) => file.account === own).map((file) => file.to));
  const theirs = files.filter(
    ({ account, to }) => to === current || account === own || (account === nobody && used.has(to)),
  );
  await Promise.all(theirs.map(({ name }) => rm(join(folder, name), { force: true })));
}
