import { productBody } from '@tajhiz/contract/office';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import { Seal, Thumbnail } from '../../components/marks';
import { ARCHIVE_FILTER, SearchedLedger } from '../../components/SearchedLedger';
import { ArchiveEntry, LineEntry, TextEntry } from '../../form/entries';
import { EntryForm, FieldCard } from '../../form/EntryForm';
import { PickedEntry } from '../../form/pickedEntries';
import { PicturesEntry } from '../../form/PicturesEntry';
import { AddLink, Frame } from '../../layout/Frame';
import { RecordFrame } from '../../layout/RecordFrame';
import { OfferLedger } from '../offers';
import { SpecEntries } from './SpecEntries';

const LIST = { to: '/products', title: 'Produits' };

export function ProductList(): ReactElement {
  return (
    <Frame
      title={LIST.title}
      lead="Un produit est en vente dès qu’un vendeur en fait une offre."
      actions={<AddLink>Nouveau produit</AddLink>}
    >
      <SearchedLedger
        list="searchProducts"
        filter={ARCHIVE_FILTER}
        empty="Aucun produit. Créez-en un, ou importez le tarif d’un vendeur."
        addressOf={({ id }) => id}
        columns={[
          {
            title: 'Produit',
            cell: ({ name, imageKeys }) => (
              <>
                <Thumbnail imageKey={imageKeys[0]} />
                {name}
              </>
            ),
          },
          { title: 'Marque', cell: ({ brand }) => brand },
          { title: 'Modèle', cell: ({ model }) => <span className="code">{model}</span> },
          { title: 'Catégorie', cell: ({ categoryName }) => categoryName },
          {
            title: 'Offres',
            end: true,
            cell: ({ offerCount }) => offerCount || <Seal tone="warning">Aucune</Seal>,
          },
        ]}
      />
    </Frame>
  );
}

export function ProductEditor(): ReactElement {
  return (
    <RecordFrame
      open="openProduct"
      above={LIST}
      newTitle="Nouveau produit"
      titleOf={({ name }) => name}
    >
      {(product) => (
        <>
          <EntryForm
            schema={productBody}
            exit={LIST.to}
            initial={{
              categoryId: '',
              name: '',
              brand: '',
              model: '',
              description: '',
              specs: [],
              imageKeys: [],
              active: true,
              ...product,
              nameAr: product?.nameAr ?? '',
              descriptionAr: product?.descriptionAr ?? '',
            }}
            save={(body) =>
              product
                ? api.editProduct({ params: { id: product.id }, body })
                : api.addProduct({ body })
            }
          >
            <FieldCard title="Produit">
              <LineEntry wide name="name" label="Désignation" />
              <LineEntry wide name="nameAr" label="Désignation en arabe" dir="rtl" />
              <PickedEntry name="categoryId" kind="category" label="Catégorie" />
              <LineEntry name="brand" label="Marque" />
              <LineEntry
                name="model"
                label="Modèle"
                hint="Les tarifs rejoignent un produit par sa marque et son modèle."
              />
              <TextEntry name="description" label="Description" />
              <TextEntry name="descriptionAr" label="Description en arabe" />
              <ArchiveEntry hint="le produit et toutes ses offres sont masqués." />
            </FieldCard>
            <SpecEntries />
            <PicturesEntry />
          </EntryForm>
          {product && (
            <>
              <div className="row spread">
                <h2>Offres</h2>
                <AddLink to={`/offers/new?product=${product.id}`}>Nouvelle offre</AddLink>
              </div>
              <OfferLedger within={{ product: product.id }} />
            </>
          )}
        </>
      )}
    </RecordFrame>
  );
}
