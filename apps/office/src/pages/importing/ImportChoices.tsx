import { importChoices, type ColumnRole, type PriceListLayout } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { Labelled, optionsOf } from '../../form/Labelled';
import { RecordPicker } from '../../form/RecordPicker';
import { ENCODING_NAMES, ROLE_NAMES } from '../../words/priceLists';
import type { ChoiceName, ImportDraft } from './useImportDraft';

const USUAL = importChoices.parse({});

export function ImportChoices({
  draft,
  layout,
}: {
  draft: ImportDraft;
  layout: PriceListLayout;
}): ReactElement {
  const { choices, choose } = draft;

  const number = (name: ChoiceName, label: string, usual: number): ReactElement => (
    <Labelled label={label} error={draft.errorOf(name)}>
      {(control) => (
        <input
          {...control}
          inputMode="decimal"
          placeholder={String(usual)}
          value={choices[name] ?? usual}
          onChange={({ target }) => choose(name, target.value)}
        />
      )}
    </Labelled>
  );
  const choice = (
    name: ChoiceName,
    label: string,
    found: string,
    names: Record<string, string>,
  ): ReactElement => (
    <Labelled label={label}>
      {(control) => (
        <select
          {...control}
          value={choices[name] ?? found}
          onChange={({ target }) => choose(name, target.value)}
        >
          {optionsOf(names)}
        </select>
      )}
    </Labelled>
  );

  return (
    <section className="card stack">
      <h2>2. Colonnes</h2>
      <div className="fields tight">
        {layout.columns.map(({ title, sample, role }, index) => (
          <Labelled key={index} label={title} hint={sample || 'Vide'}>
            {(control) => (
              <select
                {...control}
                value={draft.roles[index] ?? role}
                onChange={({ target }) => draft.assign(index, target.value as ColumnRole)}
              >
                {optionsOf(ROLE_NAMES)}
              </select>
            )}
          </Labelled>
        ))}
      </div>
      <h3 className="eyebrow">Lecture du fichier</h3>
      <div className="fields tight">
        {number('headerRow', 'Ligne des titres', layout.headerRow)}
        {layout.encoding && choice('encoding', 'Encodage', layout.encoding, ENCODING_NAMES)}
        {layout.sheets.length > 1 &&
          choice(
            'sheet',
            `Feuille (1 sur ${layout.sheets.length})`,
            layout.sheet,
            Object.fromEntries(layout.sheets.map((name) => [name, name])),
          )}
      </div>
      <h3 className="eyebrow">Pour une nouvelle offre, quand le fichier ne dit rien</h3>
      <div className="fields tight">
        <Labelled label="Catégorie par défaut">
          {(control) => (
            <RecordPicker
              {...control}
              kind="category"
              value={choices.category ?? ''}
              onChange={(id) => choose('category', id)}
            />
          )}
        </Labelled>
        {number('vat', 'TVA par défaut (%)', USUAL.vat)}
        {number('stock', 'Stock par défaut', USUAL.stock)}
        {number('delay', 'Délai par défaut (jours)', USUAL.delay)}
      </div>
    </section>
  );
}
