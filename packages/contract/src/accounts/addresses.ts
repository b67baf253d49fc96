import { GASES, PREMISES_BOUNDS, SUPPLIES } from '@tajhiz/specs';
import { z } from 'zod';
import { cityField, freeText, idParams, lineOfText, orBlank, phoneField } from '../fields';
import { listOf, replyId } from '../replies';
import type { RouteGroup } from '../route';

export const MAX_ADDRESSES = 50;
export const MAX_LABEL_LENGTH = 60;

const supply = z.enum(SUPPLIES).nullable();
const gas = z.enum(GASES).nullable();

function measure({
  min,
  max,
}: Record<'min' | 'max', number>): z.ZodDefault<z.ZodNullable<z.ZodInt>> {
  return z.int().min(min).max(max).nullable().default(null);
}

/** The limits of a site, against which equipment is checked. Null means not stated. */
export const premisesField = z.object({
  supply: supply.default(null),
  amperes: measure(PREMISES_BOUNDS.amperes),
  gas: gas.default(null),
  doorMm: measure(PREMISES_BOUNDS.doorMm),
});

export const addressForm = z.object({
  label: lineOfText(1, MAX_LABEL_LENGTH),
  line: lineOfText(3, 200),
  city: cityField,
  directions: orBlank(freeText(1, 300)),
  contactName: orBlank(lineOfText(1, 100)),
  contactPhone: orBlank(phoneField),
  premises: premisesField.prefault({}),
  isDefault: z.boolean().default(false),
});

const addressReply = z.object({
  id: replyId,
  userId: replyId,
  label: z.string(),
  line: z.string(),
  city: z.string(),
  directions: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  premises: z.object({
    supply,
    amperes: z.number().nullable(),
    gas,
    doorMm: z.number().nullable(),
  }),
  isDefault: z.boolean(),
});
export type SiteAddress = z.output<typeof addressReply>;

export const addressRoutes = {
  listAddresses: {
    method: 'GET',
    path: '/me/addresses',
    summary: "The user's delivery addresses, the default one first",
    access: 'user',
    reply: listOf(addressReply),
  },
  addAddress: {
    method: 'POST',
    path: '/me/addresses',
    summary: 'Adds an address. The first one is the default',
    access: 'user',
    body: addressForm,
    reply: addressReply,
  },
  saveAddress: {
    method: 'PUT',
    path: '/me/addresses/:id',
    summary: 'Replaces an address. The default stays so until another takes its place',
    access: 'user',
    params: idParams,
    body: addressForm,
    reply: addressReply,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/me/addresses/:id',
    summary: 'Removes an address, unless it is the only one, and lists the rest',
    access: 'user',
    params: idParams,
    reply: listOf(addressReply),
  },
} as const satisfies RouteGroup;
