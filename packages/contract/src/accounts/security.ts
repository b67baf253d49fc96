import { z } from 'zod';
import { emailedCodeField, emailField, idParams } from '../fields';
import { listOf, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';
import { codeSentReply, newPasswordField, withProof } from './credentials';
import { profileReply } from './profile';

const deviceReply = z.object({
  id: replyId,
  name: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: replyInstant,
  lastUsedAt: replyInstant.meta({ description: 'Right to within an hour' }),
});
export type SignedInDevice = z.output<typeof deviceReply>;

const codeBody = z.object({ code: emailedCodeField });

export const securityRoutes = {
  sendConfirmationCode: {
    method: 'POST',
    path: '/me/code',
    summary: "Mails a code to the account's address, to verify it or to confirm a sensitive change",
    access: 'user',
    costly: true,
    reply: codeSentReply,
  },
  verifyEmail: {
    method: 'POST',
    path: '/me/email/verify',
    summary: "Verifies the account's address",
    access: 'user',
    costly: true,
    body: codeBody,
    reply: profileReply,
  },
  startEmailChange: {
    method: 'POST',
    path: '/me/email/change',
    summary: 'Mails a code to the new address. Nothing changes until it is confirmed',
    access: 'user',
    costly: true,
    body: withProof({ newEmail: emailField }),
    reply: codeSentReply,
  },
  confirmEmailChange: {
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Moves the account to the new address, and tells the old one',
    access: 'user',
    costly: true,
    body: codeBody,
    reply: profileReply,
  },
  savePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Sets or changes the password, and signs out every other device',
    access: 'user',
    costly: true,
    body: withProof({ newPassword: newPasswordField }),
    reply: profileReply,
  },
  listDevices: {
    method: 'GET',
    path: '/me/devices',
    summary: 'The signed-in devices, this one first',
    access: 'user',
    reply: listOf(deviceReply),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Signs out one device, and lists the rest',
    access: 'user',
    params: idParams,
    reply: listOf(deviceReply),
  },
  signOutOtherDevices: {
    method: 'DELETE',
    path: '/me/devices',
    summary: 'Signs out every device but this one',
    access: 'user',
    reply: listOf(deviceReply),
  },
} as const satisfies RouteGroup;
