import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { VirtualList } from './VirtualList.js';

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards with the page's padding. Other props go to `FlatList`. */
export function CardList({ items, getKey = (item) => item.id, renderCard, ...listProps }) {
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.page },
  separator: { height: spacing.gap },
});
