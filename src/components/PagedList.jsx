import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacingScale } from '../theme';

// With it on, a new first row can be inserted above the viewport.
const NO_POSITION_MAINTENANCE = { disabled: true };

/** The rows of a `usePagedQuery` result. `renderRow` must be a stable function. */
export function PagedList({
  query,
  renderRow,
  bottomClearance = 0,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const renderItem = useCallback(
    ({ item }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      {...listProps}
      data={query.data}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={contentColumn}
      ListFooterComponentStyle={contentColumn}
      contentContainerStyle={{ paddingBottom: insets.bottom + bottomClearance }}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, paddingVertical: spacingScale.md / 2 },
});
