import { vendorBody } from '@tajhiz/contract/office';
import { checkDigitsHold, formatRib, readRib } from '@tajhiz/rules';
import { useMutation } from '@tanstack/react-query';
import { Download, FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { useCityNames } from '../../api/cityNames';
import { api, type Answer } from '../../api/client';
import { downloadPriceList } from '../../api/uploads';
import { Dirhams, Remark, Seal } from '../../components/marks';
import { ARCHIVE_FILTER, SearchedLedger } from '../../components/SearchedLedger';
import { ArchiveEntry, ChoiceEntry, LineEntry } from '../../form/entries';
import { EntryForm, FieldCard } from '../../form/EntryForm';
import { CitiesEntry } from '../../form/pickedEntries';
import { AddLink, Frame } from '../../layout/Frame';
import { RecordFrame } from '../../layout/RecordFrame';
import { wordFailure } from '../../words/errors';
import { spellCount, typedDecimal } from '../../words/figures';
import { VendorAccess } from './VendorAccess';

const LIST = { to: '/vendors', title: 'Vendeurs' };
const KINDS = { seller: 'Vendeur', service: 'Prestataire', both: 'Vendeur et prestataire' };

export function VendorList(): ReactElement {
  const spellCities = useCityNames();
  return (
    <Frame
      title={LIST.title}
      lead="Fournisseurs et prestataires, avec leurs frais de livraison et leurs comptes."
      actions={<AddLink>Nouveau vendeur</AddLink>}
    >
      <SearchedLedger
        list="searchVendors"
        filter={ARCHIVE_FILTER}
        empty="Aucun vendeur. Créez-en un, puis importez son tarif."
        addressOf={({ id }) => id}
        columns={[
          { title: 'Nom', cell: ({ name }) => name },
          { title: 'Activité', cell: ({ kind }) => KINDS[kind] },
          {
            title: 'Villes',
            cell: ({ cities }) => spellCities(cities.length > 0 ? cities : 'everywhere', 2),
          },
          {
            title: 'Livraison',
            end: true,
            cell: ({ deliveryFeeMad }) => <Dirhams mad={deliveryFeeMad} />,
          },
          { title: 'Offres', end: true, cell: ({ offerCount }) => spellCount(offerCount) },
          {
            title: 'Comptes',
            end: true,
            cell: ({ userCount, unattended }) =>
              userCount || (
                <Seal tone={unattended ? 'danger' : 'warning'}>
                  {unattended ? 'Masqué' : 'Aucun'}
                </Seal>
              ),
          },
        ]}
      />
    </Frame>
  );
}

function RibEntry(): ReactElement {
  const rib = readRib(useWatch({ name: 'rib' }));
  const doubt = (
    <span className="toned" data-tone="warning">
      La clé de ce RIB ne correspond pas. Vérifiez-le auprès du vendeur.
    </span>
  );
  return (
    <LineEntry
      name="rib"
      label="RIB"
      inputMode="numeric"
      hint={rib && !checkDigitsHold(rib) ? doubt : 'Sans RIB, pas de paiement par virement.'}
    />
  );
}

function VendorActions({ vendor }: { vendor: Answer<'openVendor'> }): ReactElement {
  const download = useMutation({ mutationFn: () => downloadPriceList(vendor) });
  return (
    <>
      {download.isError && <Remark tone="danger">{wordFailure(download.error)}</Remark>}
      <Link className="button" to={`/offers?vendor=${vendor.id}`}>
        Voir les offres
      </Link>
      <button
        type="button"
        className="button"
        disabled={download.isPending}
        onClick={() => download.mutate()}
      >
        <Download size={16} />
        Exporter le tarif
      </button>
      <Link className="button" to={`/import?vendor=${vendor.id}`}>
        <FileUp size={16} />
        Importer un tarif
      </Link>
    </>
  );
}

export function VendorEditor(): ReactElement {
  return (
    <RecordFrame
      open="openVendor"
      above={LIST}
      newTitle="Nouveau vendeur"
      titleOf={({ name }) => name}
      actions={(vendor) => <VendorActions vendor={vendor} />}
    >
      {(vendor) => (
        <>
          {vendor?.unattended && (
            <Remark tone="warning">
              Son dernier compte est effacé ou va l’être : ses offres et ses annonces sont masquées.
              Liez un compte pour les rétablir.
            </Remark>
          )}
          <EntryForm
            schema={vendorBody}
            exit={LIST.to}
            initial={{
              name: vendor?.name ?? '',
              kind: vendor?.kind ?? 'seller',
              cities: vendor?.cities ?? [],
              rating: typedDecimal(vendor?.rating),
              deliveryFeeMad: typedDecimal(vendor?.deliveryFeeMad),
              freeDeliveryFromMad: typedDecimal(vendor?.freeDeliveryFromMad),
              rib: formatRib(vendor?.rib ?? ''),
              active: vendor?.active ?? true,
            }}
            save={(body) =>
              vendor ? api.editVendor({ params: { id: vendor.id }, body }) : api.addVendor({ body })
            }
          >
            <FieldCard title="Identité">
              <LineEntry name="name" label="Nom" />
              <ChoiceEntry name="kind" label="Activité" options={KINDS} />
              <LineEntry
                name="rating"
                label="Note sur 5"
                inputMode="decimal"
                hint="Laissez vide pour n’en afficher aucune."
              />
              <ArchiveEntry hint="ses offres et ses annonces sont masquées, et il termine ses commandes." />
            </FieldCard>
            <FieldCard title="Livraison et paiement">
              <LineEntry
                name="deliveryFeeMad"
                label="Frais de livraison (MAD)"
                inputMode="decimal"
                hint="Par commande. 0 si elle est offerte."
              />
              <LineEntry
                name="freeDeliveryFromMad"
                label="Offerte à partir de (MAD)"
                inputMode="decimal"
                hint="Facultatif."
              />
              <RibEntry />
              <CitiesEntry
                name="cities"
                label="Villes desservies"
                hint="Les offres importées sans villes prennent celles-ci. Sans ville : tout le Maroc."
              />
            </FieldCard>
          </EntryForm>
          {vendor && <VendorAccess vendor={vendor} />}
        </>
      )}
    </RecordFrame>
  );
}
