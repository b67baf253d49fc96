import { z } from 'zod';
import {
  emailedCodeField,
  emailField,
  idParams,
  languageField,
  lineOfText,
  orBlank,
} from '../fields';
import { emptyReply } from '../replies';
import type { RouteGroup } from '../route';
import { codeSentReply, newPasswordField, withProof } from './credentials';
import { profileReply } from './profile';

export const MAX_DEVICE_NAME_LENGTH = 80;

const arrival = {
  email: emailField,
  language: languageField.optional(),
  deviceName: orBlank(lineOfText(1, MAX_DEVICE_NAME_LENGTH)),
};

const signedInReply = z.object({
  token: z.string(),
  user: profileReply,
  passwordDropped: z.boolean().meta({
    description: 'This sign-in verified the address, which removed a password set before that',
  }),
});
export type SignedIn = z.output<typeof signedInReply>;

/** A token is its session's id, a dot and a secret. The id alone can only end the session. */
export function sessionIdOf(token: string): string {
  return token.slice(0, token.indexOf('.'));
}

export const signInRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Opens an account with a password',
    access: 'public',
    costly: true,
    body: z.object({ ...arrival, password: newPasswordField }),
    reply: signedInReply,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Signs in with a password or a code. A code opens an account for a new address',
    access: 'public',
    costly: true,
    body: withProof(arrival),
    reply: signedInReply,
  },
  sendSignInCode: {
    method: 'POST',
    path: '/auth/otp',
    summary: 'Mails a code, whether or not the address has an account',
    access: 'public',
    costly: true,
    body: z.object({ email: emailField, language: languageField.optional() }),
    reply: codeSentReply,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Sets a new password with a code from /auth/otp, and signs out every other device',
    access: 'public',
    costly: true,
    body: z.object({ ...arrival, code: emailedCodeField, newPassword: newPasswordField }),
    reply: signedInReply,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Ends this session, with its socket and push token',
    access: 'user',
    whileLeaving: true,
    reply: emptyReply,
  },
  endSessionById: {
    method: 'DELETE',
    path: '/auth/sessions/:id',
    summary: 'Ends a session whose token is already forgotten, as after a sign-out made offline',
    access: 'public',
    params: idParams,
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
