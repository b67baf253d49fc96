import { offerBody } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useSearchParams } from 'react-router';
import { useCityNames } from '../api/cityNames';
import { api, useAnswer } from '../api/client';
import { Dirhams } from '../components/marks';
import { ARCHIVE_FILTER, SearchedLedger } from '../components/SearchedLedger';
import { ArchiveEntry, LineEntry, TickEntry } from '../form/entries';
import { EntryForm, FieldCard } from '../form/EntryForm';
import { CitiesEntry, PickedEntry } from '../form/pickedEntries';
import { AddLink, Frame } from '../layout/Frame';
import { RecordFrame } from '../layout/RecordFrame';
import { counted, spellCount, typedDecimal } from '../words/figures';

const LIST = { to: '/offers', title: 'Offres' };

export function OfferLedger({ within }: { within?: Record<string, string> }): ReactElement {
  const spellCities = useCityNames();
  return (
    <SearchedLedger
      list="searchOffers"
      filter={ARCHIVE_FILTER}
      within={within}
      empty="Aucune offre. Créez-en une, ou importez le tarif d’un vendeur."
      addressOf={({ id }) => `${LIST.to}/${id}`}
      columns={[
        { title: 'Produit', cell: ({ productName }) => productName },
        {
          title: 'Vendeur',
          cell: ({ vendorName, sku }) => (
            <>
              {vendorName}
              <small className="code">{sku}</small>
            </>
          ),
        },
        {
          title: 'Villes',
          cell: (offer) =>
            spellCities(offer.deliversEverywhere ? 'everywhere' : offer.deliveryCities, 2),
        },
        { title: 'Délai', end: true, cell: ({ deliveryDays }) => `${deliveryDays} j` },
        {
          title: 'En stock',
          end: true,
          cell: ({ onHand, reserved }) => (
            <>
              {spellCount(onHand)}
              {reserved > 0 && <small>dont {counted(reserved, 'réservé')}</small>}
            </>
          ),
        },
        { title: 'Prix TTC', end: true, cell: ({ priceMad }) => <Dirhams mad={priceMad} /> },
      ]}
    />
  );
}

export function OfferList(): ReactElement {
  const id = useSearchParams()[0].get('vendor');
  const vendor = useAnswer('openVendor', id ? { params: { id } } : null).data;
  return (
    <Frame
      title={vendor ? `Offres de ${vendor.name}` : LIST.title}
      lead="Le prix, le stock et la livraison d’un produit chez un vendeur."
      actions={<AddLink to={id ? `new?vendor=${id}` : 'new'}>Nouvelle offre</AddLink>}
    >
      <OfferLedger />
    </Frame>
  );
}

function CoverageEntries(): ReactElement {
  const everywhere: boolean = useWatch({ name: 'deliversEverywhere' });
  return (
    <>
      <TickEntry name="deliversEverywhere" label="Livre dans tout le Maroc" />
      {!everywhere && (
        <CitiesEntry
          name="deliveryCities"
          label="Villes livrées"
          hint="Sans ville, l’offre ne peut pas être commandée."
        />
      )}
    </>
  );
}

export function OfferEditor(): ReactElement {
  const [params] = useSearchParams();
  return (
    <RecordFrame
      open="openOffer"
      above={LIST}
      newTitle="Nouvelle offre"
      titleOf={({ productName }) => productName}
    >
      {(offer) => (
        <EntryForm
          schema={offerBody}
          exit={LIST.to}
          initial={{
            productId: params.get('product') ?? '',
            vendorId: params.get('vendor') ?? '',
            onHand: '',
            deliveryDays: '',
            warrantyMonths: 0,
            deliversEverywhere: true,
            deliveryCities: [],
            active: true,
            ...offer,
            sku: offer?.sku ?? '',
            priceMad: typedDecimal(offer?.priceMad),
            vatPercent: typedDecimal(String(Number(offer?.vatPercent ?? 20))),
          }}
          save={(body, edited) =>
            offer
              ? api.editOffer({
                  params: { id: offer.id },
                  body: { ...body, onHand: edited('onHand') ? body.onHand : undefined },
                })
              : api.addOffer({ body })
          }
        >
          <FieldCard title="Offre">
            <PickedEntry
              name="productId"
              kind="product"
              label="Produit"
              disabled={Boolean(offer)}
            />
            <PickedEntry name="vendorId" kind="vendor" label="Vendeur" disabled={Boolean(offer)} />
            <LineEntry name="sku" label="Référence du vendeur" hint="Celle de son tarif." />
            <LineEntry name="priceMad" label="Prix TTC (MAD)" inputMode="decimal" />
            <LineEntry name="vatPercent" label="TVA (%)" inputMode="decimal" />
            <LineEntry
              name="onHand"
              label="Unités en stock"
              inputMode="numeric"
              hint={`Y compris celles que des commandes réservent (${offer?.reserved ?? 0}).`}
            />
            <ArchiveEntry hint="l’offre est masquée." />
          </FieldCard>
          <FieldCard title="Livraison et garantie">
            <LineEntry name="deliveryDays" label="Délai (jours)" inputMode="numeric" />
            <LineEntry name="warrantyMonths" label="Garantie (mois)" inputMode="numeric" />
            <CoverageEntries />
          </FieldCard>
        </EntryForm>
      )}
    </RecordFrame>
  );
}
