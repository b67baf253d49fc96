import { PAGE_SIZE } from '@tajhiz/contract';
import {
  ROW_OUTCOMES,
  type ImportPreview,
  type PreviewRow,
  type RowChange,
} from '@tajhiz/contract/office';
import { formatFigure } from '@tajhiz/rules';
import { useState, type ReactElement } from 'react';
import { useCityNames } from '../../api/cityNames';
import { Ledger } from '../../components/Ledger';
import { Dirhams, Seal } from '../../components/marks';
import { Toggles } from '../../components/Toggles';
import { spellCount, typedDecimal } from '../../words/figures';
import { CHANGE_NAMES, OUTCOMES, wordRowProblem } from '../../words/priceLists';

type CitySpeller = ReturnType<typeof useCityNames>;

function spellChanged(
  field: RowChange['field'],
  value: string | null,
  spellCities: CitySpeller,
): string {
  if (value === null) return 'aucune';
  if (field === 'priceMad') return formatFigure(value);
  if (field === 'active') return value === 'true' ? 'oui' : 'non';
  if (field !== 'cities') return value;
  return spellCities(value === 'everywhere' ? value : value.split(',').filter(Boolean), Infinity);
}

function remarksOn(row: PreviewRow, spellCities: CitySpeller): string[] {
  if (row.outcome === 'refused') return row.problems.map(wordRowProblem);
  const terms = `${row.deliveryDays} j · garantie ${row.warrantyMonths} mois · TVA ${typedDecimal(String(row.vatPercent))} % · ${spellCities(row.cities ?? [], 2)}`;
  return [
    ...(row.outcome === 'new'
      ? [row.joins ? `Rejoint « ${row.joins} »` : 'Nouveau produit', terms]
      : []),
    ...row.changes.map(
      ({ field, from, to }) =>
        `${CHANGE_NAMES[field]} : ${spellChanged(field, from, spellCities)} → ${spellChanged(field, to, spellCities)}`,
    ),
    ...(row.archived ? ['Archivée : les acheteurs ne la voient pas.'] : []),
  ];
}

export function PreviewRows({
  preview: { rows, counts, skipped },
}: {
  preview: ImportPreview;
}): ReactElement {
  const [view, setView] = useState({ outcome: '', page: 1 });
  const spellCities = useCityNames();
  const shown = rows.filter((row) => view.outcome === '' || row.outcome === view.outcome);
  const page = Math.max(1, Math.min(view.page, Math.ceil(shown.length / PAGE_SIZE)));
  const filters = ROW_OUTCOMES.map((outcome) => [
    outcome,
    `${OUTCOMES[outcome].name}s · ${spellCount(counts[outcome])}`,
  ]);
  return (
    <>
      <Toggles
        options={{ '': `Toutes · ${spellCount(rows.length)}`, ...Object.fromEntries(filters) }}
        value={view.outcome}
        onChange={(outcome) => setView({ outcome, page: 1 })}
      />
      <Ledger
        rows={shown.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        empty="Aucune ligne."
        paging={{ page, total: shown.length, turnTo: (next) => setView({ ...view, page: next }) }}
        columns={[
          { title: 'Ligne', cell: ({ row }) => <span className="code">{row}</span> },
          {
            title: 'État',
            cell: ({ outcome }) => (
              <Seal tone={OUTCOMES[outcome].tone}>{OUTCOMES[outcome].name}</Seal>
            ),
          },
          {
            title: 'Produit',
            cell: ({ name, sku, brand, model }) => (
              <>
                {name}
                <small className="code">{[sku, brand, model].filter(Boolean).join(' · ')}</small>
              </>
            ),
          },
          {
            title: 'Prix TTC',
            end: true,
            cell: ({ priceMad }) => priceMad && <Dirhams mad={priceMad} />,
          },
          {
            title: 'Stock',
            end: true,
            cell: ({ onHand }) => onHand !== null && spellCount(onHand),
          },
          {
            title: 'Détail',
            cell: (row) =>
              remarksOn(row, spellCities).map((remark) => (
                <p
                  key={remark}
                  className="toned"
                  data-tone={row.outcome === 'refused' ? 'danger' : 'neutral'}
                >
                  {remark}
                </p>
              )),
          },
        ]}
      />
      {skipped.length > 0 && (
        <details className="faint">
          <summary>Titres et totaux laissés de côté : {spellCount(skipped.length)}</summary>
          {skipped.map(({ row, text }) => (
            <p key={row}>
              Ligne {row} : {text}
            </p>
          ))}
        </details>
      )}
    </>
  );
}
