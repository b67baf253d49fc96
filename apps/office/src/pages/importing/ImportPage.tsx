import { FileUp } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Labelled } from '../../form/Labelled';
import { RecordPicker } from '../../form/RecordPicker';
import { Frame } from '../../layout/Frame';
import { PRICE_LIST_RULE } from '../../words/errors';
import { ImportReview } from './ImportReview';

export function ImportPage(): ReactElement {
  const [params, setParams] = useSearchParams();
  const vendorId = params.get('vendor') ?? '';
  // The turn tells a file that was mended and chosen again from its earlier self.
  const [{ file, turn }, setChosen] = useState<{ file?: File; turn: number }>({ turn: 0 });
  return (
    <Frame
      title="Import de tarifs"
      lead="Rien ne change avant votre accord. Une cellule vide garde l’ancienne valeur."
    >
      <section className="card stack">
        <h2>1. Vendeur et fichier</h2>
        <div className="fields">
          <Labelled label="Vendeur">
            {(control) => (
              <RecordPicker
                {...control}
                kind="vendor"
                value={vendorId}
                onChange={(vendor) => setParams({ vendor }, { replace: true })}
              />
            )}
          </Labelled>
          <Labelled label="Fichier" hint={PRICE_LIST_RULE}>
            {({ className, ...control }) => (
              <label className="button file">
                <FileUp size={16} />
                <span>{file?.name ?? 'Choisir un tarif'}</span>
                <input
                  {...control}
                  type="file"
                  className="unseen"
                  accept=".xlsx,.csv,.tsv,.txt"
                  value=""
                  onChange={({ target }) =>
                    setChosen({ file: target.files?.[0] ?? file, turn: turn + 1 })
                  }
                />
              </label>
            )}
          </Labelled>
        </div>
      </section>
      {vendorId && file && (
        <ImportReview key={`${vendorId} ${turn}`} vendorId={vendorId} file={file} />
      )}
    </Frame>
  );
}
