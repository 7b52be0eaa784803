import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GUTTER, layout } from '../theme';

const PAGE_SIZE = 50;
const idOf = (item) => item.id;

/** A virtualised list that takes in its `items` a page at a time. `firstRows` fill a screen. */
export function PagedList({ items, header, empty, firstRows = 8, flush, ...rest }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const data = useMemo(() => items.slice(0, limit), [items, limit]);
  return (
    <FlatList
      data={data}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={() => items.length > limit && setLimit(limit + PAGE_SIZE)}
      onEndReachedThreshold={1.5}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, !flush && styles.padded]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ padded: { padding: GUTTER } });
