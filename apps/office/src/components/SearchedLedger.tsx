import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { useDebouncedCallback } from 'use-debounce';
import { useAnswer, type Answer, type CallName } from '../api/client';
import { Awaited } from './Awaited';
import { Ledger, type LedgerProps } from './Ledger';
import { Toggles } from './Toggles';

export const TYPING_PAUSE_MS = 250;
export const ARCHIVE_FILTER = {
  param: 'state',
  options: { '': 'En service', archived: 'Archives' },
};

type ListName = Extract<CallName, `search${string}`>;
export type RowOf<Name extends ListName> =
  Answer<Name> extends { items: (infer Row)[] } ? Row : never;

interface Props<Name extends ListName> extends Omit<LedgerProps<RowOf<Name>>, 'rows' | 'paging'> {
  list: Name;
  filter?: { param: string; options: Record<string, string> };
  /** Conditions that the page sets, such as one vendor. */
  within?: Record<string, string>;
}

/** A table that searches and pages on the server. Its state is in the address, so going back keeps it. */
export function SearchedLedger<Name extends ListName>({
  list,
  filter,
  within,
  empty,
  ...table
}: Props<Name>): ReactElement {
  const [params, setParams] = useSearchParams();
  const answer = useAnswer<ListName>(
    list,
    { query: { ...Object.fromEntries(params), ...within } },
    { keepPrevious: true },
  );

  function change(name: string, value: string): void {
    const next = Object.entries({ ...Object.fromEntries(params), page: '', [name]: value });
    setParams(
      next.filter(([, given]) => given !== ''),
      { replace: true },
    );
  }
  const search = useDebouncedCallback((q: string) => change('q', q), TYPING_PAUSE_MS);

  return (
    <>
      <div className="row">
        <input
          type="search"
          className="control finder"
          aria-label="Rechercher"
          placeholder="Rechercher"
          maxLength={100}
          defaultValue={params.get('q') ?? ''}
          onChange={(event) => search(event.target.value)}
        />
        {filter && (
          <Toggles
            options={filter.options}
            value={params.get(filter.param) ?? ''}
            onChange={(value) => change(filter.param, value)}
          />
        )}
      </div>
      <Awaited answer={answer}>
        {({ items, total, totalIsPartial }) => (
          <Ledger
            {...table}
            rows={items as RowOf<Name>[]}
            empty={params.size > 0 ? 'Aucun résultat. Changez la recherche ou le filtre.' : empty}
            paging={{
              total,
              totalIsPartial,
              page: Number(params.get('page') ?? 1),
              turnTo: (page) => change('page', String(page)),
            }}
          />
        )}
      </Awaited>
    </>
  );
}
