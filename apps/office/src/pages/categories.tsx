import { categoryBody } from '@tajhiz/contract/office';
import type { CategoryIcon } from '@tajhiz/look';
import { FAMILY_IDS, familyLabel } from '@tajhiz/specs';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { ARCHIVE_FILTER, SearchedLedger } from '../components/SearchedLedger';
import { ArchiveEntry, ChoiceEntry, LineEntry } from '../form/entries';
import { EntryForm, FieldCard } from '../form/EntryForm';
import { PickedEntry } from '../form/pickedEntries';
import { AddLink, Frame } from '../layout/Frame';
import { RecordFrame } from '../layout/RecordFrame';

const LIST = { to: '/categories', title: 'Catégories' };
const ICONS: Record<CategoryIcon, string> = {
  cooking: 'Cuisson',
  cold: 'Froid',
  coffee: 'Café',
  furniture: 'Mobilier',
  tableware: 'Vaisselle',
  hygiene: 'Hygiène',
  consumables: 'Consommables',
  parts: 'Pièces',
  bakery: 'Boulangerie',
  bedding: 'Literie',
  clothing: 'Vêtements',
};
const FAMILIES = {
  '': 'Celle de la catégorie parente',
  ...Object.fromEntries(FAMILY_IDS.map((id) => [id, familyLabel(id, 'fr')])),
};

export function CategoryList(): ReactElement {
  return (
    <Frame
      title={LIST.title}
      lead="L’arbre du catalogue, dans l’ordre où l’application le montre."
      actions={<AddLink>Nouvelle catégorie</AddLink>}
    >
      <SearchedLedger
        list="searchCategories"
        filter={ARCHIVE_FILTER}
        empty="Aucune catégorie. Créez-en une avant d’ajouter des produits."
        addressOf={({ id }) => id}
        columns={[
          {
            title: 'Catégorie',
            cell: ({ name, path }) => (
              <span>
                <span className="trail">{path.slice(0, -1).map((above) => `${above} › `)}</span>
                {name}
              </span>
            ),
          },
          { title: 'En arabe', cell: ({ nameAr }) => <bdi>{nameAr}</bdi> },
          {
            title: 'Fiche technique',
            cell: ({ appliedFamily }) => appliedFamily && familyLabel(appliedFamily, 'fr'),
          },
          { title: 'Rang', end: true, cell: ({ sortOrder }) => sortOrder },
        ]}
      />
    </Frame>
  );
}

export function CategoryEditor(): ReactElement {
  return (
    <RecordFrame
      open="openCategory"
      above={LIST}
      newTitle="Nouvelle catégorie"
      titleOf={({ name }) => name}
    >
      {(category) => (
        <EntryForm
          schema={categoryBody}
          exit={LIST.to}
          initial={{
            name: '',
            nameAr: '',
            iconKey: 'cooking',
            sortOrder: 0,
            active: true,
            ...category,
            parentId: category?.parentId ?? '',
            family: category?.family ?? '',
          }}
          save={(body) =>
            category
              ? api.editCategory({ params: { id: category.id }, body })
              : api.addCategory({ body })
          }
        >
          <FieldCard title="Catégorie">
            <LineEntry name="name" label="Nom" />
            <LineEntry name="nameAr" label="Nom en arabe" dir="rtl" />
            <PickedEntry
              name="parentId"
              kind="category"
              label="Catégorie parente"
              hint="Vide pour une catégorie de l’accueil."
            />
            <ChoiceEntry
              name="family"
              label="Fiche technique"
              options={FAMILIES}
              hint="Décide des valeurs clés et des filtres."
            />
            <ChoiceEntry name="iconKey" label="Icône" options={ICONS} />
            <LineEntry
              name="sortOrder"
              label="Rang"
              inputMode="numeric"
              hint="Le plus petit vient en premier."
            />
            <ArchiveEntry hint="elle quitte le catalogue. Elle doit être vide." />
          </FieldCard>
        </EntryForm>
      )}
    </RecordFrame>
  );
}
