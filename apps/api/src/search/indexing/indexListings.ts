import { sql } from 'kysely';
import type { ListingSection } from '../../db/rows.generated';
import type { Tx } from '../../db/transaction';
import { documentOf } from '../text/document';
import { termsIn } from '../text/normalise';
import { inBatches } from './batches';

/** A listing is found by its section, as a product is by its category. */
const SECTION_WORDS: Record<ListingSection, string> = {
  experts: 'expert conseil service خبير استشارة',
  installation: 'installation service après-vente SAV تركيب صيانة',
  construction: 'construction travaux aménagement بناء أشغال',
  rental: 'location louer كراء',
  financing: 'financement تمويل',
  franchising: 'franchise امتياز',
  employment: 'emploi recrutement توظيف عمل',
  business_sale: 'fonds de commerce vente vendre أصل تجاري بيع',
  used_equipment: 'occasion مستعمل',
  opportunities: 'concept opportunité فرصة',
};

interface IndexedListing {
  id: string;
  section: ListingSection;
  title: string;
  titleAr: string | null;
  details: string;
}

export async function indexListings(tx: Tx, ids: string[]): Promise<void> {
  await inBatches(ids, {
    read: async (batch) => {
      const { rows } = await sql<IndexedListing>`
        select l.id, section, title, title_ar,
          concat_ws(', ', c.name, c.name_ar, array_to_string(c.spellings, ', '), description,
            description_ar) as details
        from listings l join cities c on c.id = l.city
        where l.id = any (${batch}::uuid[])`.execute(tx);
      return rows;
    },
    derive: ({ id, section, title, titleAr, details }) => ({
      id,
      document: documentOf({
        names: [termsIn(title), termsIn(titleAr ?? '')],
        details: termsIn(`${SECTION_WORDS[section]}, ${details}`),
      }),
    }),
    write: async (entries) => {
      await sql`
        insert into listing_entries as held
        select * from json_to_recordset(${JSON.stringify(entries)}::json) as entry (id uuid, document text)
        on conflict (listing_id) do update set document = excluded.document
        where held.document <> excluded.document`.execute(tx);
    },
  });
}
