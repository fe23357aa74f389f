import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFavourites } from '../../favourites/hooks/useFavourites.js';
import { Card } from '../../shared/components/Card.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

export function FavouritesCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const favourites = useFavourites().data;
  return (
    <Card onPress={() => navigation.navigate('Favourites')} style={styles.card}>
      <IconTile icon="heart" hue="rose" size={32} />
      <Text variant="strong" style={styles.title}>
        {t('favourites:title')}
      </Text>
      {favourites && (
        <Text variant="caption" color="muted">
          {t('savedCount', { count: favourites.length })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  title: { flexGrow: 1 },
});
