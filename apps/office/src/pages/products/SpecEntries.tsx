import { CATALOG_LIMITS } from '@tajhiz/contract/office';
import type { Tone } from '@tajhiz/look';
import { explainRows, missingKeyValues, type ExplainedRow, type SpecPair } from '@tajhiz/specs';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useAnswer } from '../../api/client';
import { Remark, Seal } from '../../components/marks';
import { LineEntry } from '../../form/entries';

const STATUSES: Record<ExplainedRow['status'], { name: string; tone: Tone }> = {
  read: { name: 'Lu', tone: 'success' },
  partly: { name: 'Lu en partie', tone: 'warning' },
  unread: { name: 'Tel quel', tone: 'neutral' },
};

function ReadAs({ row }: { row?: ExplainedRow }): ReactElement {
  if (!row) return <p />;
  const { name, tone } = STATUSES[row.status];
  return (
    <p>
      <Seal tone={tone}>{name}</Seal>{' '}
      {row.readAs.map(({ label, value }) => `${label} : ${value}`).join(' · ')}
    </p>
  );
}

/** The rows as the supplier wrote them, each beside what the filters and the fit check take from it. */
export function SpecEntries(): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'specs' });
  const specs: SpecPair[] = useWatch({ name: 'specs' });
  const categoryId: string = useWatch({ name: 'categoryId' });
  const category = useAnswer('openCategory', categoryId ? { params: { id: categoryId } } : null);
  const filled = specs.filter(({ key, value }) => key.trim() && value.trim());
  const explained = explainRows(filled, 'fr');
  const missing = missingKeyValues(filled, category.data?.appliedFamily ?? null, 'fr');
  return (
    <section className="card stack">
      <div>
        <h2>Fiche technique</h2>
        <small>
          Recopiez la fiche du fournisseur. Une ligne « Tel quel » s’affiche, mais ne sert pas aux
          filtres.
        </small>
      </div>
      {missing.length > 0 && (
        <Remark tone="warning">Valeurs clés manquantes : {missing.join(', ')}.</Remark>
      )}
      <div className="stack spec-rows">
        {fields.map(({ id }, index) => (
          <div key={id} className="spec-row">
            <LineEntry
              labelUnseen
              name={`specs.${index}.key`}
              label={`Caractéristique ${index + 1}`}
            />
            <LineEntry labelUnseen name={`specs.${index}.value`} label={`Valeur ${index + 1}`} />
            <ReadAs row={explained[filled.indexOf(specs[index] as SpecPair)]} />
            <button
              type="button"
              className="button bare"
              aria-label={`Retirer la ligne ${index + 1}`}
              onClick={() => remove(index)}
            >
              <Trash2 size={16} />
            </button>
          </div>
        ))}
        <div>
          <button
            type="button"
            className="button"
            disabled={fields.length >= CATALOG_LIMITS.specRows}
            onClick={() => append({ key: '', value: '' })}
          >
            <Plus size={16} />
            Ajouter une ligne
          </button>
        </div>
      </div>
    </section>
  );
}
