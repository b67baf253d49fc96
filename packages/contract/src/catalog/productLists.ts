import { z } from 'zod';
import { premisesField } from '../accounts';
import {
  flagParam,
  idField,
  lineOfText,
  orBlank,
  pageParam,
  repeatedParam,
  typedAmountField,
} from '../fields';
import { pageOf, replyId } from '../replies';
import type { RouteGroup } from '../route';
import { familyReply } from './directory';
import { productCardReply } from './products';

export const MAX_SEARCH_LENGTH = 200;
export const PRODUCT_SORTS = ['relevance', 'price', 'price_desc', 'newest'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

/** Left out, a list is browsed. Given with no word in it, nothing is found. */
export const searchParam = lineOfText(0, MAX_SEARCH_LENGTH).optional();

const { supply, amperes, gas, doorMm } = premisesField.shape;

function numberParam(
  field: z.ZodType<number | null, number | null | undefined>,
): z.ZodOptional<z.ZodType<number, number>> {
  return z.coerce
    .number<number>()
    .refine((value) => field.safeParse(value).success)
    .optional();
}

export const premisesParams = {
  supply,
  amperes: numberParam(amperes),
  gas,
  doorMm: numberParam(doorMm),
};

const productFilters = z.object({
  q: searchParam,
  category: idField.optional(),
  vendor: idField.optional(),
  minPrice: orBlank(typedAmountField).optional(),
  maxPrice: orBlank(typedAmountField).optional(),
  inStock: flagParam.optional(),
  spec: repeatedParam(lineOfText(1, 80), 40)
    .optional()
    .meta({ description: 'Facet tokens: any of one attribute, and all of the attributes' }),
  without: repeatedParam(lineOfText(1, 80), 10)
    .optional()
    .meta({ description: 'Tokens of measures in `q` that the buyer has removed' }),
  // Stating any of the premises keeps only what is known to fit them.
  ...premisesParams,
});
export type ProductFilters = z.output<typeof productFilters>;

const productListQuery = productFilters.extend({
  sort: z
    .enum(PRODUCT_SORTS)
    .optional()
    .meta({ description: 'By default, relevance with `q` and newest without' }),
  page: pageParam,
});
export type ProductListQuery = z.output<typeof productListQuery>;

const queryMeasure = z.object({
  typed: z.string(),
  token: z.string(),
  applied: z.boolean().meta({ description: 'False when it was dropped, as nothing matches it' }),
});

const productPage = pageOf(productCardReply).extend({
  correction: z.string().nullable().meta({ description: 'The query as respelt, when it was' }),
  ignoredWords: z.array(z.string()).meta({ description: 'Words left out, as nothing has them' }),
  measures: z.array(queryMeasure),
  suggestions: z
    .array(z.object({ id: replyId, name: z.string(), nameAr: z.string(), iconKey: z.string() }))
    .meta({ description: 'Categories to try, when a search finds nothing' }),
});
export type ProductPage = z.output<typeof productPage>;

const facet = z.object({
  id: z.string(),
  options: z.array(z.object({ token: z.string(), count: z.number() })),
  lacking: z.number().meta({ description: 'Products that do not state this attribute' }),
});

const productFacets = z.object({
  family: familyReply.meta({ description: 'That of the category, or of most of the matches' }),
  facets: z.array(facet).meta({ description: 'Each is counted under every filter but its own' }),
  total: z.number(),
});
export type ProductFacets = z.output<typeof productFacets>;

export const productListRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'A page of products, searched or browsed',
    access: 'public',
    query: productListQuery,
    reply: productPage,
  },
  countFacets: {
    method: 'GET',
    path: '/products/facets',
    summary: 'The specification filters of the family in view, with counts',
    access: 'public',
    query: productFilters,
    reply: productFacets,
  },
} as const satisfies RouteGroup;
