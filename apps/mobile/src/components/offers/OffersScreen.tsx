import type { ProductSheet } from '@tajhiz/contract';
import { compareOffers, MAX_QUANTITY, OFFER_SORTS, type OfferSort } from '@tajhiz/rules';
import PackageX from 'lucide-react-native/icons/package-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductSheet } from '@/api/catalog';
import { useCartLineCount, useCartView, useSubtotalsBeside } from '@/components/cart/cartViews';
import { openCategory } from '@/components/catalog/categories';
import { chooseDeliverTo } from '@/components/cities/chooseCity';
import { DeliverToChip } from '@/components/cities/DeliverToChip';
import {
  BlankState,
  Button,
  Chip,
  ChipRow,
  Notice,
  Picture,
  QuantityStepper,
  QueryView,
  Row,
  Screen,
  Skeleton,
  Text,
  TotalBar,
} from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { nameIn } from '@/lib/typesetting';
import { useCartStore } from '@/stores/cart';
import { useDeliverTo, useLanguage } from '@/stores/preferences';
import { OfferQuote } from './OfferQuote';

interface OfferListProps {
  product: ProductSheet;
  quantity: number;
  sort: OfferSort;
  chosen: boolean;
}

function OfferList({ product, quantity, sort, chosen }: OfferListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const city = useDeliverTo();
  const alongside = useSubtotalsBeside(product.id);
  if (product.offers.length === 0) {
    return (
      <BlankState
        icon={PackageX}
        title={t('catalog.unavailable')}
        message={t('catalog.product.unavailableMessage')}
        action={{
          label: t('catalog.product.seeSimilar'),
          onPress: () => openCategory(product.categoryId),
        }}
      />
    );
  }
  return (
    <>
      <Row gap="md">
        <Picture imageKey={product.imageKey} size={44} />
        <Text fill voice="label" ink="soft">
          {nameIn(language, product.name, product.nameAr)}
        </Text>
      </Row>
      {city === null && (
        <Notice
          tone="info"
          message={t('ordering.offers.noCity')}
          action={{ label: t('ordering.offers.chooseCity'), onPress: chooseDeliverTo }}
        />
      )}
      {compareOffers(product.offers, { quantity, city, sort, alongside }).map((quote, rank) => (
        <OfferQuote
          key={quote.offer.id}
          product={product}
          quote={quote}
          quantity={quantity}
          city={city}
          leading={rank === 0 && !chosen}
        />
      ))}
    </>
  );
}

function CartBar({ leading }: { leading: boolean }): ReactNode {
  const { t } = useTranslation();
  const count = useCartLineCount();
  const totalMad = useCartView((cart) => cart.totalMad);
  return (
    <TotalBar label={t('ordering.offers.cartSummary', { count })} mad={totalMad}>
      <Button
        kind={leading ? 'primary' : 'secondary'}
        label={t('ordering.seeCart')}
        onPress={() => goToTab('/cart')}
      />
    </TotalBar>
  );
}

export function OffersScreen({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useProductSheet(productId);
  const [sort, setSort] = useState<OfferSort>('delivered');
  const [quantity, setQuantity] = useState(1);
  const cartStarted = useCartLineCount() > 0;
  const chosen = useCartStore(({ lines }) =>
    Object.values(lines).some((line) => line.offer.productId === productId),
  );
  const offers = query.data?.offers ?? [];
  const deepestStock = Math.max(1, ...offers.map((offer) => offer.stock));

  const controls = (
    <>
      <Row spread>
        <DeliverToChip />
        <QuantityStepper
          value={quantity}
          onChange={setQuantity}
          max={Math.min(deepestStock, MAX_QUANTITY)}
        />
      </Row>
      {offers.length > 1 && (
        <ChipRow>
          {OFFER_SORTS.map((name) => (
            <Chip
              key={name}
              label={t(`ordering.offers.sorts.${name}`)}
              selected={name === sort}
              onPress={() => setSort(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return (
    <Screen
      title={
        offers.length > 0
          ? t('ordering.offers.count', { count: offers.length })
          : t('ordering.offers.title')
      }
      backTo={`/products/${productId}`}
      top={offers.length > 0 && controls}
      footer={cartStarted && <CartBar leading={chosen} />}
    >
      <QueryView query={query} skeleton={<Skeleton rows={3} height={220} />}>
        {(product) => (
          <OfferList product={product} quantity={quantity} sort={sort} chosen={chosen} />
        )}
      </QueryView>
    </Screen>
  );
}
