import { cityBody } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { api, useAnswer } from '../api/client';
import { Awaited } from '../components/Awaited';
import { SearchedLedger } from '../components/SearchedLedger';
import { LineEntry, TextEntry } from '../form/entries';
import { EntryForm, FieldCard } from '../form/EntryForm';
import { AddLink, Frame } from '../layout/Frame';
import { NameList } from '../components/marks';

const LIST = { to: '/cities', title: 'Villes' };

export function CityList(): ReactElement {
  return (
    <Frame
      title={LIST.title}
      lead="Celles que les acheteurs choisissent et que les tarifs citent."
      actions={<AddLink>Nouvelle ville</AddLink>}
    >
      <SearchedLedger
        list="searchCities"
        empty="Aucune ville."
        addressOf={({ id }) => id}
        columns={[
          { title: 'Ville', cell: ({ name }) => name },
          { title: 'En arabe', cell: ({ nameAr }) => <bdi>{nameAr}</bdi> },
          { title: 'Autres noms', cell: ({ spellings }) => <NameList names={spellings} /> },
        ]}
      />
    </Frame>
  );
}

export function CityEditor(): ReactElement {
  const { id } = useParams();
  const cities = useAnswer('listCities', {});
  const city = cities.data?.items.find((known) => known.id === id);
  return (
    <Frame title={city?.name ?? 'Nouvelle ville'} above={LIST}>
      <Awaited answer={cities}>
        {() => (
          <EntryForm
            schema={cityBody}
            exit={LIST.to}
            initial={{ name: '', nameAr: '', ...city, spellings: city?.spellings.join('\n') ?? '' }}
            save={(body) =>
              city ? api.editCity({ params: { id: city.id }, body }) : api.addCity({ body })
            }
          >
            <FieldCard title="Ville">
              <LineEntry name="name" label="Nom" />
              <LineEntry name="nameAr" label="Nom en arabe" dir="rtl" />
              <TextEntry
                name="spellings"
                label="Autres noms"
                hint="Un par ligne, comme Casa ou Kech. Les accents et les majuscules ne comptent pas."
              />
            </FieldCard>
          </EntryForm>
        )}
      </Awaited>
    </Frame>
  );
}
