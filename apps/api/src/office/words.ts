import type { City } from '@tajhiz/contract';
import type { officeWordRoutes } from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { readCities } from '../catalog/cities';
import { refreshCatalog } from '../catalog/refreshCatalog';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { fieldRefusal, found } from '../http/refusal';
import { cityKey } from '../importing/reading/cityLists';
import { saving } from './saving';
import { pageOfList } from './search';

const FRENCH_ORDER = new Intl.Collator('fr');

function namesOf({ name, nameAr, spellings }: Omit<City, 'id'>): string[] {
  return [name, nameAr, ...spellings];
}

/** A name that two cities shared would send a price list's offers to the wrong one. */
async function checkNamesAreFree(tx: Tx, city: City): Promise<void> {
  const others = (await readCities(tx)).filter(({ id }) => id !== city.id);
  const taken = new Set(others.flatMap(namesOf).map(cityKey));
  for (const field of ['name', 'nameAr', 'spellings'] as const) {
    if ([city[field]].flat().some((name) => taken.has(cityKey(name)))) {
      throw fieldRefusal(field, 'name_taken');
    }
  }
}

async function keepSynonyms(
  tx: Tx,
  typedTerm: string,
  revise: (added: string[]) => string[],
): Promise<void> {
  const entries = await tx.selectFrom('searchVocabulary').selectAll().execute();
  const {
    term = typedTerm,
    shipped = [],
    added: old = [],
  } = entries.find((entry) => entry.term === typedTerm) ??
  entries.find((entry) => foldText(entry.term) === foldText(typedTerm)) ??
  {};
  const added = [...new Set(revise(old))];
  if (added.length + shipped.length === 0) {
    await tx.deleteFrom('searchVocabulary').where('term', '=', term).execute();
    return;
  }
  await tx
    .insertInto('searchVocabulary')
    .values({ term, added })
    .onConflict((conflict) => conflict.column('term').doUpdateSet({ added }))
    .execute();
}

export const wordHandlers: HandlersFor<typeof officeWordRoutes> = {
  searchCities: async ({ query }, { db }) => pageOfList(await readCities(db.guest), namesOf, query),

  addCity: ({ body }, { db }) =>
    saving(db, async (tx) => {
      const id = (foldText(body.name).match(/[a-z0-9]+/g) ?? []).join('-').slice(0, 60);
      if (id === '') throw fieldRefusal('name', 'latin_letters');
      await checkNamesAreFree(tx, { ...body, id });
      await tx
        .insertInto('cities')
        .values({ ...body, id })
        .execute();
      return { id };
    }),

  editCity: ({ params: { id }, body }, { db }) =>
    db.asOffice(async (tx) => {
      await checkNamesAreFree(tx, { ...body, id });
      found(
        await tx
          .updateTable('cities')
          .set(body)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await refreshCatalog(tx, { cityIds: [id] });
      return {};
    }),

  searchSynonyms: async ({ query }, { db }) => {
    const entries = await db.guest.selectFrom('searchVocabulary').selectAll().execute();
    const wanted = entries.filter(({ term }) => term === (query.term ?? term));
    wanted.sort((one, other) => FRENCH_ORDER.compare(one.term, other.term));
    return pageOfList(wanted, ({ term, shipped, added }) => [term, ...shipped, ...added], query);
  },

  async addSynonyms({ body: { term, added } }, { db }) {
    if (added.length === 0) throw fieldRefusal('added', 'required');
    await db.asOffice((tx) => keepSynonyms(tx, term, (old) => [...old, ...added]));
    return {};
  },

  async replaceSynonyms({ body: { term, added } }, { db }) {
    await db.asOffice((tx) => keepSynonyms(tx, term, () => added));
    return {};
  },
};
