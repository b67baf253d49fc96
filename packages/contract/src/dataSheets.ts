import { foldText, type Language } from '@tajhiz/rules';
import { z } from 'zod';
import { premisesParams } from './catalog';
import { idParams, languageField } from './fields';
import type { RouteGroup } from './route';

/** `fiche-ourika-fm-623-fr.pdf` */
export function dataSheetName(
  { brand, model }: { brand: string; model: string },
  language: Language,
): string {
  const words = foldText(`${brand} ${model}`).match(/[a-z0-9]+/g) ?? [];
  return `${['fiche', ...words, language].join('-')}.pdf`;
}

export const dataSheetRoutes = {
  readDataSheet: {
    method: 'GET',
    path: '/products/:id/datasheet',
    summary:
      "A product's specification table as a PDF, checked against the premises if any are given",
    access: 'public',
    costly: true,
    params: idParams,
    query: z.object({ language: languageField.default('fr'), ...premisesParams }),
    reply: { mediaType: 'application/pdf' },
  },
} as const satisfies RouteGroup;
