import { synonymsBody } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { api, useAnswer } from '../api/client';
import { Awaited } from '../components/Awaited';
import { NameList } from '../components/marks';
import { SearchedLedger, type RowOf } from '../components/SearchedLedger';
import { LineEntry, TextEntry } from '../form/entries';
import { EntryForm, FieldCard } from '../form/EntryForm';
import { AddLink, Frame } from '../layout/Frame';

const LIST = { to: '/synonyms', title: 'Synonymes' };

export function SynonymList(): ReactElement {
  return (
    <Frame
      title={LIST.title}
      lead="Ce que les acheteurs tapent pour un terme du catalogue : argot, arabe, darija."
      actions={<AddLink>Nouveau terme</AddLink>}
    >
      <SearchedLedger
        list="searchSynonyms"
        empty="Aucun synonyme."
        addressOf={({ term }) => `edit?${new URLSearchParams({ term })}`}
        columns={[
          { title: 'Terme', cell: ({ term }) => term },
          { title: 'Ajoutés', cell: ({ added }) => <NameList names={added} /> },
          {
            title: 'Fournis',
            cell: ({ shipped }) => (
              <small>
                <NameList names={shipped} />
              </small>
            ),
          },
        ]}
      />
    </Frame>
  );
}

function SynonymForm({ entry }: { entry?: RowOf<'searchSynonyms'> }): ReactElement {
  return (
    <EntryForm
      schema={synonymsBody}
      exit={LIST.to}
      initial={{ term: entry?.term ?? '', added: entry?.added.join('\n') ?? '' }}
      save={(body) => (entry ? api.replaceSynonyms({ body }) : api.addSynonyms({ body }))}
    >
      <FieldCard title="Synonymes">
        <LineEntry
          name="term"
          label="Terme du catalogue"
          readOnly={Boolean(entry)}
          hint="Tel que les désignations l’écrivent."
        />
        <TextEntry
          name="added"
          label="Synonymes ajoutés"
          hint="Un par ligne. La recherche en tient compte aussitôt."
        />
        {entry && entry.shipped.length > 0 && (
          <p className="wide faint">
            Déjà fournis : <NameList names={entry.shipped} />
          </p>
        )}
      </FieldCard>
    </EntryForm>
  );
}

export function SynonymEditor(): ReactElement {
  const term = useSearchParams()[0].get('term');
  const answer = useAnswer('searchSynonyms', term ? { query: { term } } : null);
  return (
    <Frame title={term ?? 'Nouveau terme'} above={LIST}>
      {term ? (
        <Awaited answer={answer}>{({ items }) => <SynonymForm entry={items[0]} />}</Awaited>
      ) : (
        <SynonymForm />
      )}
    </Frame>
  );
}
