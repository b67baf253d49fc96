import { z } from 'zod';
import { searchParam } from '../catalog';
import { cityField, idField, idParams, orBlank, pageParam, typedAmountField } from '../fields';
import { listOf, pageOf, replyAmount, replyId } from '../replies';
import type { RouteGroup } from '../route';

export const LISTING_SECTIONS = [
  'experts',
  'installation',
  'construction',
  'rental',
  'financing',
  'franchising',
  'employment',
  'business_sale',
  'used_equipment',
  'opportunities',
] as const;
export type ListingSection = (typeof LISTING_SECTIONS)[number];

const PRICED_UNITS = ['total', 'per_day', 'per_month'] as const;
export type PricedUnit = (typeof PRICED_UNITS)[number];
export const PRICE_UNITS = [...PRICED_UNITS, 'on_quote'] as const;

const UNITS_BY_SECTION: Record<ListingSection, readonly PricedUnit[]> = {
  experts: PRICED_UNITS,
  installation: ['total', 'per_month'],
  construction: [],
  rental: ['per_day', 'per_month'],
  financing: [],
  franchising: ['total'],
  employment: ['per_month', 'per_day'],
  business_sale: ['total'],
  used_equipment: ['total'],
  opportunities: ['total', 'per_month'],
};

/** The units of a section's price filter, the usual one first. None where work is quoted. */
export function filterUnitsOf(section: ListingSection | undefined): readonly PricedUnit[] {
  return section ? UNITS_BY_SECTION[section] : PRICED_UNITS;
}

export const listingReply = z.object({
  id: replyId,
  section: z.enum(LISTING_SECTIONS),
  vendorId: replyId,
  vendorName: z.string(),
  title: z.string(),
  titleAr: z.string().nullable(),
  description: z.string(),
  descriptionAr: z.string().nullable(),
  city: z.string(),
  priceMad: replyAmount.nullable(),
  priceUnit: z.enum(PRICE_UNITS),
  imageKeys: z.array(z.string()),
  active: z.boolean().meta({ description: 'False only among favorites' }),
});
export type TradeListing = z.output<typeof listingReply>;

const listingListQuery = z.object({
  q: searchParam,
  section: z.enum(LISTING_SECTIONS).optional(),
  city: cityField.optional(),
  vendor: idField.optional(),
  minPrice: orBlank(typedAmountField).optional(),
  maxPrice: orBlank(typedAmountField).optional(),
  priceUnit: z
    .enum(PRICED_UNITS)
    .optional()
    .meta({ description: "The unit of the price range. By default the section's usual one" }),
  sort: z
    .enum(['price', 'newest'])
    .optional()
    .meta({ description: 'By default, relevance with `q`. Prices are sorted within each unit' }),
  page: pageParam,
});
export type ListingListQuery = z.output<typeof listingListQuery>;

export const listingRoutes = {
  listListings: {
    method: 'GET',
    path: '/listings',
    summary: 'A page of hospitality listings, searched or browsed',
    access: 'public',
    query: listingListQuery,
    reply: pageOf(listingReply),
  },
  listProviders: {
    method: 'GET',
    path: '/listings/providers',
    summary: 'Vendors with an active listing, by name',
    access: 'public',
    reply: listOf(z.object({ id: replyId, name: z.string() })),
  },
  readListing: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'One active listing',
    access: 'public',
    params: idParams,
    reply: listingReply,
  },
} as const satisfies RouteGroup;
