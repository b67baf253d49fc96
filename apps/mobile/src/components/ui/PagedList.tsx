import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useOnline } from '@/lib/useOnline';
import { SPACE } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

interface RowListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  /** Rows are recycled: whatever state a row keeps must follow its item. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** Names what is listed, such as its filters. When it changes, the list returns to its top. */
  subject?: string;
  /** Turns on pull to refresh. */
  refresh?: () => Promise<unknown>;
}

const idOf = (item: { id: string }): string => item.id;
const Gap = (): ReactNode => <View style={styles.gap} />;
/** Holding the first row in place would hide the rows that a refresh adds above it. */
const FROM_THE_TOP = { disabled: true };

/** A long list of cards, in a `Screen` with `scroll={false}`. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  empty,
  subject,
  refresh,
  ...rest
}: RowListProps<Item>): ReactNode {
  // The spinner follows the user's pull, not a refetch in the background.
  const [pulled, setPulled] = useState(false);
  const online = useOnline();

  const list = useRef<FlashListRef<Item>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  function pull(): void {
    setPulled(true);
    void refresh?.().finally(() => setPulled(false));
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={({ item }) => renderRow(item)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        // A browser reports any scroll as a drag, even the return to the top while the user types.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        refreshing={pulled && online}
        onRefresh={refresh && pull}
        {...rest}
      />
    </View>
  );
}

interface PagedListProps<Item> extends Omit<RowListProps<Item>, 'items'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  empty: ReactElement;
  skeleton?: ReactNode;
}

/** A row that a write pushed from one page onto the next is shown once. */
function rowsOf<Item extends { id: string }>(pages: { items: Item[] }[]): Item[] {
  const rows = pages.flatMap((page) => page.items);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** A `RowList` over a paged query, with all of `QueryView`'s states. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, hasNextPage, isFetchNextPageError, isPlaceholderData, fetchNextPage } = query;
  const items = data ? rowsOf(data.pages) : [];

  function loadMore(): void {
    if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
  }

  const footer = hasNextPage && online && (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <Skeleton rows={1} />
      ) : (
        <Button
          kind="secondary"
          label={t(isFetchNextPageError ? 'common.retry' : 'common.showMore')}
          onPress={loadMore}
        />
      )}
    </View>
  );

  return (
    <Column fill>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <RowList
            items={items}
            refresh={query.refetch}
            onEndReached={isFetchNextPageError ? undefined : loadMore}
            onEndReachedThreshold={1}
            ListFooterComponent={footer || null}
            {...list}
          />
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  header: { marginBottom: SPACE.md },
  gap: { height: SPACE.md },
  footer: { marginTop: SPACE.md },
});
