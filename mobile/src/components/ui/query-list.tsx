import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/spacing';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { hasFailedToLoad, type QueryState } from '@/lib/query/query-state';

import { Divider } from './divider';
import { ErrorState } from './error-state';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { NextPageFooter } from './next-page-footer';
import { SkeletonGroup, SkeletonRow } from './skeleton';

const SKELETON_ROW_COUNT = 10;
// FlashList anchors the first visible row by default, which hides rows inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

interface Page<Item> {
  items: Item[];
}

interface InfiniteQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'onScroll' | 'renderScrollComponent'
> {
  /** The result of `useInfiniteQuery` or `useQuery` for a route that returns `{items}`. */
  query: InfiniteQueryState<Item> | QueryState<Page<Item>>;
  emptyState: ReactElement;
  /** The placeholder for one row. */
  skeleton?: ReactNode;
  /** Scrolls with the rows and is shown in every state. */
  header?: ReactElement;
  /** `cards` adds the gutter and gaps, `divided` draws a line between rows, `plain` adds nothing. */
  variant?: 'cards' | 'divided' | 'plain';
  hasFloatingButton?: boolean;
  isRefreshable?: boolean;
  /** Refetches the queries that `header` shows, on pull-to-refresh and on retry. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with every query state, pull-to-refresh and automatic paging. */
export function QueryList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton = <SkeletonRow />,
  header,
  variant = 'divided',
  hasFloatingButton,
  isRefreshable = true,
  onRefresh,
  ...listProps
}: QueryListProps<Item>) {
  const { data } = query;
  const items = useMemo(
    () => (data ? collectItems('pages' in data ? data.pages : [data]) : []),
    [data],
  );
  const refreshControl = useRefreshControl(isRefreshable ? refetchQueries : undefined);
  const pagedQuery = 'fetchNextPage' in query && query.hasNextPage ? query : null;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([query.refetch(), onRefresh?.()]);
  }

  function loadNextPage(): void {
    if (pagedQuery && !pagedQuery.isFetchingNextPage && !pagedQuery.isFetchNextPageError) {
      void pagedQuery.fetchNextPage();
    }
  }

  function renderPlaceholder(): ReactElement {
    if (data) return emptyState;
    if (hasFailedToLoad(query)) return <ErrorState error={query.error} onRetry={refetchQueries} />;
    return (
      <SkeletonGroup repeatCount={SKELETON_ROW_COUNT} gap={variant === 'cards' ? 'md' : 'none'}>
        {skeleton}
      </SkeletonGroup>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={SEPARATORS[variant]}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        pagedQuery && (
          <NextPageFooter
            hasFailed={pagedQuery.isFetchNextPageError && !pagedQuery.isFetchingNextPage}
            onRetry={pagedQuery.fetchNextPage}
          />
        )
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        ...(variant === 'cards' && styles.cardsContent),
        ...(items.length === 0 && styles.emptyContent),
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg,
      }}
    />
  );
}

/** Drops repeated ids: numbered pages overlap when the order changes between two requests. */
function collectItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

const SEPARATORS = { cards: CardGap, divided: Divider, plain: undefined };

const styles = StyleSheet.create({
  cardsContent: { paddingTop: SPACING.md, paddingHorizontal: GUTTER },
  // Lets an empty or error state center itself, as it does on a screen without a list.
  emptyContent: { flexGrow: 1 },
  cardGap: { height: SPACING.md },
});
