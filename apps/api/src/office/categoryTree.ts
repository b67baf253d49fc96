import type { OfficeCategory } from '@tajhiz/contract/office';
import { FAMILY_IDS } from '@tajhiz/specs';
import type { Sql } from '../db/transaction';

/** Every category, each followed by those below it. */
export async function readCategoryTree(db: Sql): Promise<OfficeCategory[]> {
  const rows = await db
    .selectFrom('categories')
    .selectAll()
    .orderBy('sortOrder')
    .orderBy('name')
    .execute();
  const children = new Map<string | null, typeof rows>();
  for (const row of rows) children.set(row.parentId, [...(children.get(row.parentId) ?? []), row]);

  function below(parent?: OfficeCategory): OfficeCategory[] {
    return (children.get(parent?.id ?? null) ?? []).flatMap((row) => {
      const family = FAMILY_IDS.find((id) => id === row.family) ?? null;
      const category = {
        ...row,
        family,
        appliedFamily: family ?? parent?.appliedFamily ?? null,
        path: [...(parent?.path ?? []), row.name],
      };
      return [category, ...below(category)];
    });
  }
  return below();
}
