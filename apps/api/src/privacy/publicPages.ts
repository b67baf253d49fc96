/** The privacy notice and the deletion form, for someone who has only a browser. */
import { emailedCodeField, emailField } from '@tajhiz/contract';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@tajhiz/rules';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createReadStream } from 'node:fs';
import { z } from 'zod';
import { claimAccount } from '../accounts/credentials';
import { sendPublicCode, withMailboxProof } from '../accounts/proof';
import { beginDeletion } from '../erasure/pendingDeletion';
import { refusalFor } from '../http/errorReplies';
import { costlyLimitOf } from '../http/mountRoutes';
import { fieldRefusal, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { typefaceFile, TYPEFACES } from '../typefaces';
import type { Problem } from './deletionWords';
import { DELETION_PATH, fontPath, NOTICE_PATH, PAGE_FONTS } from './layout';
import { deletionPage, deletionReceivedPage, noticePage } from './pages';

const MAX_FORM_BYTES = 2048;

const pageQuery = z.object({ lang: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE) });
const typedForm = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

function languageOf(request: FastifyRequest): Language {
  return pageQuery.parse(request.query).lang;
}

function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);
}

/** Takes the form one step on. No page depends on whether the address has an account. */
async function answerForm(services: Services, request: FastifyRequest): Promise<string> {
  const language = languageOf(request);
  const typed = typedForm.parse(request.body);
  const email = emailField.safeParse(typed.email).data;
  if (!email) throw fieldRefusal('email', 'invalid_email');
  const mailbox = { email, purpose: 'deletion', ip: request.ip } as const;
  if (typed.code === undefined) {
    await sendPublicCode(services, { ...mailbox, language });
    return deletionPage(language, { asks: 'code', email });
  }
  const code = emailedCodeField.safeParse(typed.code).data;
  if (!code) throw new Refusal('wrong_code');
  await withMailboxProof(services, { ...mailbox, code }, async (tx, account) => {
    if (!account) return;
    await claimAccount(tx, account, services.clock.now());
    await beginDeletion(services, tx, account);
  });
  return deletionReceivedPage(language);
}

function problemOf({ status, reply }: Refusal): Problem {
  if (status === 429) return 'tooMany';
  if (reply.code === 'wrong_code') return 'code';
  return reply.code === 'invalid_fields' ? 'email' : 'fault';
}

/** Shows the same step again, with the address as typed and the problem beside the field. */
function showProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalFor(error, request);
  const problem = problemOf(refusal);
  const { email, code } = typedForm.parse(request.body);
  const asks = code === undefined || problem === 'email' ? 'email' : 'code';
  const page = deletionPage(languageOf(request), { asks, email, problem });
  return sendPage(reply.status(refusal.status), page);
}

export async function mountPublicPages(app: FastifyInstance, services: Services): Promise<void> {
  app.get(NOTICE_PATH, (request, reply) =>
    sendPage(reply, noticePage(services.settings, languageOf(request))),
  );
  for (const face of TYPEFACES.filter((one) => one in PAGE_FONTS)) {
    app.get(fontPath(face), (_, reply) =>
      reply
        .type('font/ttf')
        .header('cache-control', 'public, max-age=2592000')
        .send(createReadStream(typefaceFile(face))),
    );
  }
  // A scope of its own, so that the API neither accepts forms nor answers errors in HTML.
  await app.register(async (scope) => {
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
      (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
    );
    scope.setErrorHandler(showProblem);
    scope.get(DELETION_PATH, (request, reply) =>
      sendPage(reply, deletionPage(languageOf(request), { asks: 'email', email: '' })),
    );
    scope.post(
      DELETION_PATH,
      { config: { rateLimit: costlyLimitOf(services) } },
      async (request, reply) => sendPage(reply, await answerForm(services, request)),
    );
  });
}
