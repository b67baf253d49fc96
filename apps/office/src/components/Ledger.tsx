import { PAGE_SIZE } from '@tajhiz/contract';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { spellCount } from '../words/figures';

interface LedgerColumn<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Figures line up on their last digit. */
  end?: true;
}

export interface LedgerProps<Row> {
  columns: LedgerColumn<Row>[];
  rows: Row[];
  empty: string;
  addressOf?: (row: Row) => string;
  paging?: {
    page: number;
    total: number;
    totalIsPartial?: boolean;
    turnTo: (page: number) => void;
  };
}

function Paging({
  page,
  total,
  totalIsPartial,
  turnTo,
}: NonNullable<LedgerProps<never>['paging']>): ReactElement {
  const [first, last] = [(page - 1) * PAGE_SIZE + 1, Math.min(total, page * PAGE_SIZE)];
  return (
    <footer className="row spread">
      <span className="code faint">
        {first <= last &&
          `${spellCount(first)} à ${spellCount(last)} sur ${totalIsPartial ? 'au moins ' : ''}${spellCount(total)}`}
      </span>
      <span>
        <button
          type="button"
          className="button bare"
          aria-label="Page précédente"
          disabled={page === 1}
          onClick={() => turnTo(page - 1)}
        >
          <ChevronLeft size={18} />
        </button>
        <button
          type="button"
          className="button bare"
          aria-label="Page suivante"
          disabled={last === total}
          onClick={() => turnTo(page + 1)}
        >
          <ChevronRight size={18} />
        </button>
      </span>
    </footer>
  );
}

/** The back office's one table. */
export function Ledger<Row>({
  columns,
  rows,
  empty,
  addressOf,
  paging,
}: LedgerProps<Row>): ReactElement {
  return (
    <div className="card ledger">
      {rows.length === 0 ? (
        <p className="nothing">{empty}</p>
      ) : (
        <table>
          <thead>
            <tr>
              {columns.map(({ title, end }) => (
                <th key={title} scope="col" className={end ? 'eyebrow end' : 'eyebrow'}>
                  {title}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row, place) => (
              <tr key={place}>
                {columns.map(({ title, cell, end }, index) => (
                  <td key={title} className={end && 'end'}>
                    {index === 0 && addressOf ? (
                      <Link className="opener" to={addressOf(row)}>
                        {cell(row)}
                      </Link>
                    ) : (
                      cell(row)
                    )}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      )}
      {paging && paging.total > 0 && <Paging {...paging} />}
    </div>
  );
}
