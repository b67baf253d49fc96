import { ORDER_SEARCH_LENGTH } from '@tajhiz/contract';
import {
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  type OrderParty,
  type OrderStatus,
} from '@tajhiz/rules';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useOrderPages } from '@/api/orders';
import { BlankState, Chip, ChipRow, Column, PagedList, SearchBox } from '@/components/ui';
import { OrderCard } from './OrderCard';

const TYPING_PAUSE_MS = 250;
const VIEWS = ['all', 'open', ...ORDER_STATUSES] as const;
type OrderView = (typeof VIEWS)[number];

function statusesOf(view: OrderView): readonly OrderStatus[] {
  if (view === 'all') return [];
  return view === 'open' ? OPEN_ORDER_STATUSES : [view];
}

interface OrderListProps {
  party: OrderParty;
  /** For someone with no order at all. */
  empty: ReactElement;
}

/** Search, status chips and the orders. It goes in a `Screen` with `scroll={false}`. */
export function OrderList({ party, empty }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useLocalSearchParams<{ status?: string }>();
  const view = VIEWS.find((known) => known === status) ?? 'all';
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const q = typed === '' ? '' : settled;
  const query = useOrderPages(party, { status: statusesOf(view), q });

  function showAll(): void {
    setTyped('');
    router.setParams({ status: undefined });
  }

  const noMatch = (
    <BlankState
      icon={SearchX}
      title={t('orders.noMatch.title')}
      message={q ? t('orders.noMatch.message') : undefined}
      action={{ label: t('orders.noMatch.action'), onPress: showAll }}
    />
  );

  return (
    <>
      <Column gap="sm">
        <SearchBox
          label={t(`orders.search.${party}`)}
          value={typed}
          onChangeText={setTyped}
          maxLength={ORDER_SEARCH_LENGTH}
        />
        <ChipRow>
          {VIEWS.map((choice) => (
            <Chip
              key={choice}
              label={t(`orders.views.${choice}`)}
              selected={choice === view}
              onPress={() => router.setParams({ status: choice === 'all' ? undefined : choice })}
            />
          ))}
        </ChipRow>
      </Column>
      <PagedList
        key={`${view} ${q}`}
        query={query}
        renderRow={(order) => <OrderCard order={order} party={party} />}
        empty={view === 'all' && q === '' ? empty : noMatch}
      />
    </>
  );
}
