import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { Thumbnail } from './Thumbnail.js';

/** A row of thumbnails that scrolls to the edges of a padded page. */
export function PictureStrip({ pictures, artwork, onOpen }) {
  const { t } = useTranslation('gallery');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pictures.map((picture) => (
        <Touchable key={picture.key} onPress={() => onOpen(picture)} style={styles.item}>
          <Thumbnail pictureKey={picture.key} artwork={artwork} style={styles.thumbnail} />
          <Text variant="caption" color="muted">
            {t(`kinds.${picture.kind}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
  item: { width: 160, gap: 6 },
  thumbnail: { width: 160, height: 120, borderRadius: radii.control },
});
