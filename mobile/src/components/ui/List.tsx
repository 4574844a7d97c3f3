import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListSource } from '../../hooks/useApi';
import { Button } from './Button';
import { EmptyState, Pending, Skeleton, type EmptyStateProps } from './States';

interface Props<Item> {
  source: ListSource<Item>;
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls away with the list. */
  header?: ReactElement;
  columns?: number;
  /** Names what the list answers. When it changes, the list goes back to its top. */
  question?: string;
}

// The bottom padding keeps the last row clear of a floating button.
const PADDING = { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 88 };

// The phones' default. The web's is twice that, and every row drawn ahead is drawn again when a filter changes.
const DRAW_DISTANCE = 250;

/** A long list with its loading, empty, error and paging states. Rows are recycled: they must keep no state. */
export function List<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  columns = 1,
  question,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { items, error, refresh, loadMore } = source;
  const [pulled, setPulled] = useState(false);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  const pull = (): void => {
    setPulled(true);
    void refresh?.().finally(() => setPulled(false));
  };
  const more =
    loadMore && (error ? <Button tone="tinted" label={t('common.retry')} onPress={loadMore} /> : <Skeleton rows={1} />);
  return (
    <FlashList
      ref={list}
      drawDistance={DRAW_DISTANCE}
      data={items}
      keyExtractor={(item) => item.id}
      numColumns={columns}
      renderItem={({ item }) => <View className="grow p-1.5">{renderItem(item)}</View>}
      ListHeaderComponent={header && <View className="gap-3 p-1.5">{header}</View>}
      ListEmptyComponent={<View className="p-1.5">{items ? <EmptyState {...empty} /> : <Pending {...source} />}</View>}
      ListFooterComponent={more && <View className="p-1.5">{more}</View>}
      onEndReached={error ? undefined : loadMore}
      onRefresh={refresh && pull}
      refreshing={pulled}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
    />
  );
}
