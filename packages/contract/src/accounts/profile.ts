import { z } from 'zod';
import { cityField, iceField, languageField, lineOfText, orBlank, phoneField } from '../fields';
import { emptyReply, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';

export const BUSINESS_TYPES = [
  'restaurant',
  'cafe',
  'hotel',
  'pastry',
  'bakery',
  'caterer',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

/** All that a user may edit. Any other key, such as `vendorId`, is dropped. */
export const profileForm = z.object({
  fullName: lineOfText(2, 100),
  businessName: lineOfText(2, 120),
  businessType: z.enum(BUSINESS_TYPES),
  city: cityField,
  phone: phoneField,
  ice: orBlank(iceField),
});

export const profileReply = z.object({
  id: replyId,
  authId: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  fullName: z.string().nullable(),
  businessName: z.string().nullable(),
  businessType: z.enum(BUSINESS_TYPES).nullable(),
  city: z.string().nullable(),
  phone: z.string().nullable(),
  ice: z.string().nullable(),
  isComplete: z
    .boolean()
    .meta({ description: 'The profile is filled in and has an address, so it may check out' }),
  language: languageField,
  vendorId: replyId.nullable(),
  vendorName: z.string().nullable(),
  isAdmin: z.boolean(),
  deletionRequestedAt: replyInstant.nullable(),
  eraseAt: replyInstant.nullable(),
  createdAt: replyInstant,
});
export type UserProfile = z.output<typeof profileReply>;

export const profileRoutes = {
  readProfile: {
    method: 'GET',
    path: '/me',
    summary: "The signed-in user's profile",
    access: 'user',
    whileLeaving: true,
    reply: profileReply,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me',
    summary: "Replaces the profile's editable fields",
    access: 'user',
    body: profileForm,
    reply: profileReply,
  },
  saveLanguage: {
    method: 'PUT',
    path: '/me/language',
    summary: 'Sets the language of mail and push notifications',
    access: 'user',
    body: z.object({ language: languageField }),
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
