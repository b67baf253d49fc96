/** The names that buyers and vendors type: cities and search synonyms. */
import { z } from 'zod';
import { cityField, lineOfText } from '../fields';
import { emptyReply } from '../replies';
import type { RouteGroup } from '../route';
import { officeSearch } from './fields';
import { addRoute, editRoute, listRoute } from './recordRoutes';

/** Several names, typed with commas or on lines of their own. */
const nameListField = z
  .string()
  .max(5000)
  .transform((typed) => typed.split(/[,;،\n]/).map((name) => name.trim()))
  .transform((names) => [...new Set(names)].filter(Boolean))
  .refine((names) => names.length <= 100 && names.every((name) => name.length <= 60), 'too_long')
  .pipe(z.array(lineOfText(1, 60)));

export const cityBody = z.object({
  name: lineOfText(2, 60),
  nameAr: lineOfText(2, 60),
  spellings: nameListField,
});

export const synonymsBody = z.object({
  term: lineOfText(2, 60).toLowerCase(),
  added: nameListField,
});

export const officeWordRoutes = {
  searchCities: listRoute(
    'cities',
    officeSearch,
    z.object({
      id: z.string(),
      name: z.string(),
      nameAr: z.string(),
      spellings: z.array(z.string()),
    }),
  ),
  addCity: { ...addRoute('cities', cityBody), reply: z.object({ id: z.string() }) },
  editCity: {
    ...editRoute('cities', cityBody),
    params: z.object({ id: cityField }),
    reply: emptyReply,
  },

  searchSynonyms: listRoute(
    'synonyms',
    officeSearch.extend({ term: lineOfText(1, 100).optional() }),
    z.object({ term: z.string(), shipped: z.array(z.string()), added: z.array(z.string()) }),
  ),
  addSynonyms: { ...addRoute('synonyms', synonymsBody), reply: emptyReply },
  replaceSynonyms: {
    method: 'PUT',
    path: '/admin/synonyms',
    summary: 'Replaces the synonyms added to a term. Those that ship with the product stay',
    access: 'admin',
    body: synonymsBody,
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
