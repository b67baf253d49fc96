import { z } from 'zod';
import { cityField, freeText, idField, lineOfText, orBlank, typedAmountField } from '../fields';
import { LISTING_SECTIONS, listingReply, PRICE_UNITS } from '../hospitality';
import type { RouteGroup } from '../route';
import { archiveSearch, CATALOG_LIMITS as MOST, pictureListField } from './fields';
import { addRoute, editRoute, listRoute, readRoute } from './recordRoutes';

export const listingBody = z
  .object({
    section: z.enum(LISTING_SECTIONS),
    vendorId: idField,
    title: lineOfText(2, MOST.name),
    titleAr: orBlank(lineOfText(1, MOST.name)),
    description: freeText(1, MOST.description),
    descriptionAr: orBlank(freeText(1, MOST.description)),
    city: cityField,
    priceUnit: z.enum(PRICE_UNITS),
    priceMad: orBlank(typedAmountField),
    imageKeys: pictureListField.default([]),
    active: z.boolean().default(true),
  })
  .superRefine(({ priceUnit, priceMad }, context) => {
    if ((priceUnit === 'on_quote') === (priceMad === null)) return;
    const message = priceMad === null ? 'required' : 'price_on_quote';
    context.addIssue({ code: 'custom', path: ['priceMad'], message });
  });

const listingRow = listingReply.extend({ cityName: z.string(), active: z.boolean() });

export const officeListingRoutes = {
  searchListings: listRoute('listings', archiveSearch, listingRow),
  openListing: readRoute('listings', listingRow),
  addListing: addRoute('listings', listingBody),
  editListing: editRoute('listings', listingBody),
} as const satisfies RouteGroup;
