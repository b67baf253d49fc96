import type { ListingSection } from '@tajhiz/contract';
import { listingBody } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { Dirhams, Thumbnail } from '../components/marks';
import { ARCHIVE_FILTER, SearchedLedger } from '../components/SearchedLedger';
import { ArchiveEntry, ChoiceEntry, LineEntry, TextEntry } from '../form/entries';
import { EntryForm, FieldCard } from '../form/EntryForm';
import { PickedEntry } from '../form/pickedEntries';
import { PicturesEntry } from '../form/PicturesEntry';
import { AddLink, Frame } from '../layout/Frame';
import { RecordFrame } from '../layout/RecordFrame';
import { typedDecimal } from '../words/figures';

const LIST = { to: '/listings', title: 'Annonces' };
const SECTION_NAMES: Record<ListingSection, string> = {
  experts: 'Experts et conseil',
  installation: 'Installation et SAV',
  construction: 'Construction',
  rental: 'Location de matériel',
  financing: 'Financement',
  franchising: 'Franchise',
  employment: 'Emploi',
  business_sale: 'Affaires à vendre',
  used_equipment: 'Matériel d’occasion',
  opportunities: 'Concepts et opportunités',
};
const UNITS = {
  total: 'Au total',
  per_day: 'Par jour',
  per_month: 'Par mois',
  on_quote: 'Sur devis',
};

export function ListingList(): ReactElement {
  return (
    <Frame
      title={LIST.title}
      lead="Les dix rubriques de l’onglet Services."
      actions={<AddLink>Nouvelle annonce</AddLink>}
    >
      <SearchedLedger
        list="searchListings"
        filter={ARCHIVE_FILTER}
        empty="Aucune annonce. Créez-en une pour un prestataire."
        addressOf={({ id }) => id}
        columns={[
          {
            title: 'Annonce',
            cell: ({ title, imageKeys }) => (
              <>
                <Thumbnail imageKey={imageKeys[0]} />
                {title}
              </>
            ),
          },
          { title: 'Rubrique', cell: ({ section }) => SECTION_NAMES[section] },
          {
            title: 'Prestataire',
            cell: ({ vendorName, cityName }) => (
              <>
                {vendorName}
                <small>{cityName}</small>
              </>
            ),
          },
          {
            title: 'Prix',
            end: true,
            cell: ({ priceMad, priceUnit }) => (
              <>
                {priceMad && <Dirhams mad={priceMad} />}
                <small>{UNITS[priceUnit]}</small>
              </>
            ),
          },
        ]}
      />
    </Frame>
  );
}

export function ListingEditor(): ReactElement {
  return (
    <RecordFrame
      open="openListing"
      above={LIST}
      newTitle="Nouvelle annonce"
      titleOf={({ title }) => title}
    >
      {(listing) => (
        <EntryForm
          schema={listingBody}
          exit={LIST.to}
          initial={{
            section: 'experts',
            vendorId: '',
            title: '',
            description: '',
            city: '',
            priceUnit: 'total',
            imageKeys: [],
            active: true,
            ...listing,
            titleAr: listing?.titleAr ?? '',
            descriptionAr: listing?.descriptionAr ?? '',
            priceMad: typedDecimal(listing?.priceMad),
          }}
          save={(body) =>
            listing
              ? api.editListing({ params: { id: listing.id }, body })
              : api.addListing({ body })
          }
        >
          <FieldCard title="Annonce">
            <LineEntry wide name="title" label="Titre" />
            <LineEntry wide name="titleAr" label="Titre en arabe" dir="rtl" />
            <ChoiceEntry name="section" label="Rubrique" options={SECTION_NAMES} />
            <PickedEntry name="vendorId" kind="vendor" label="Prestataire" />
            <PickedEntry name="city" kind="city" label="Ville" />
            <TextEntry name="description" label="Description" />
            <TextEntry name="descriptionAr" label="Description en arabe" />
            <LineEntry
              name="priceMad"
              label="Prix (MAD)"
              inputMode="decimal"
              hint="Vide si le prix est sur devis."
            />
            <ChoiceEntry name="priceUnit" label="Unité" options={UNITS} />
            <ArchiveEntry hint="l’annonce est masquée, et ses demandes restent ouvertes." />
          </FieldCard>
          <PicturesEntry />
        </EntryForm>
      )}
    </RecordFrame>
  );
}
