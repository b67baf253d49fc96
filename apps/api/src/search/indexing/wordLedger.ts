import { sql } from 'kysely';
import type { SearchScope } from '../../db/rows.generated';
import type { Tx } from '../../db/transaction';
import type { SearchDocument } from '../text/document';

const INDEX_OF: Record<SearchScope, string> = {
  products: 'product_index',
  listings: 'listing_index',
};

/** Keeps `search_words` equal to the words of an index while documents are being replaced. */
export class WordLedger {
  private readonly spellings = new Map<string, string>();
  private readonly formerLexemes = new Set<string>();

  constructor(private readonly scope: SearchScope) {}

  replace(formerLexemes: string[] | null, { spellings }: SearchDocument): void {
    for (const lexeme of formerLexemes ?? []) this.formerLexemes.add(lexeme);
    for (const { stem, spelling } of spellings) {
      const known = this.spellings.get(stem);
      if (!known || spelling.length < known.length) this.spellings.set(stem, spelling);
    }
  }

  /** Call it once the documents are written. */
  async settle(tx: Tx): Promise<void> {
    const { scope, spellings } = this;
    const perhapsGone = [...this.formerLexemes].filter((lexeme) => !spellings.has(lexeme));
    if (spellings.size + perhapsGone.length === 0) return;
    await sql`
      with added as (
        insert into search_words
        select ${scope}::search_scope, *
        from unnest(${[...spellings.keys()]}::text[], ${[...spellings.values()]}::text[])
        on conflict do nothing returning stem
      ), removed as (
        delete from search_words
        where scope = ${scope} and stem = any (${perhapsGone}::text[]) and not exists (
          select from ${sql.raw(INDEX_OF[scope])}
          where words @@ quote_literal(stem)::tsquery offset 0)
        returning stem
      )
      update lexicon_edition set edition = edition + 1
      where exists (table added) or exists (table removed)`.execute(tx);
  }
}
