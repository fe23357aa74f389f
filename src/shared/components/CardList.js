import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';

const NO_SCROLL_ANCHOR = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards with the page's padding. Other props go to `FlashList`. */
export function CardList({ items, getKey = (item) => item.id, renderCard, ...listProps }) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.page },
  separator: { height: spacing.gap },
});
