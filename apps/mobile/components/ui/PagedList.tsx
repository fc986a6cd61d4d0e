import type { Page } from '@portal/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePull } from './refresh';
import { Awaiting, Loading, shownData, Staleness, type Query } from './States';
import { GroupLabel } from './Text';
import { GUTTER } from './theme';

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  keyOf?: (item: Item) => string;
  /** Heads each run of items that it gives the same label. */
  groupOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
}

const idOf = ({ id }: { id: string }): string => id;

/** A row whose place changed between the loads of two pages can be in both. */
function distinct<Item>(pages: Page<Item>[], keyOf: (item: Item) => string): Item[] {
  const entries = pages.flatMap(({ items }) => items.map((item) => [keyOf(item), item] as const));
  return [...new Map(entries).values()];
}

/** Mounts only the rows near the screen, and asks for the next page as its end comes near. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, keyOf = idOf, groupOf, header, empty } = props;
  const data = shownData(query);
  const items = useMemo(() => distinct(data?.pages ?? [], keyOf), [data, keyOf]);
  const pull = usePull(query.refetch);

  function headingAt(item: Item, index: number): string | undefined {
    const [label, previous] = [groupOf?.(item), items[index - 1]];
    return previous && groupOf?.(previous) === label ? undefined : label;
  }

  return (
    <FlashList
      {...pull}
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      // A new first row must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: GUTTER }}
      renderItem={({ item, index }) => {
        const heading = headingAt(item, index);
        return (
          <View className="gap-2 pb-3">
            {heading ? <GroupLabel>{heading}</GroupLabel> : null}
            {renderItem(item)}
          </View>
        );
      }}
      ListHeaderComponent={
        <View className={`gap-3 ${header ? 'pb-3' : ''}`}>
          {header}
          {data && <Staleness query={query} />}
        </View>
      }
      ListEmptyComponent={
        <View className="gap-3">{data ? empty : <Awaiting query={query} />}</View>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
    />
  );
}
