import { StyleSheet, View } from 'react-native';
import { usePublishedDate } from '../content/useContent.js';
import { Screen } from '../shared/components/Screen.js';
import { Text } from '../shared/components/Text.js';
import { useLocale } from '../shared/i18n/useLocale.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { CruisesTile } from './components/CruisesTile.js';
import { FavouritesCard } from './components/FavouritesCard.js';
import { HomeHeader } from './components/HomeHeader.js';
import { MapPreview } from './components/MapPreview.js';
import { QuestsTile } from './components/QuestsTile.js';
import { RunningQuestCard } from './components/RunningQuestCard.js';
import { StartHereCard } from './components/StartHereCard.js';
import { TrailsTile } from './components/TrailsTile.js';
import { WeatherTile } from './components/WeatherTile.js';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatDate } = useLocale();
  const publishedDate = usePublishedDate();
  return (
    <Screen header={<HomeHeader />}>
      <RunningQuestCard />
      <MapPreview />
      <StartHereCard />
      <View style={styles.tiles}>
        <TrailsTile />
        <CruisesTile />
        <QuestsTile />
        <WeatherTile />
      </View>
      <FavouritesCard />
      <Text variant="caption" color="muted" style={styles.updated}>
        {t('updated', { date: formatDate(publishedDate) })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  updated: { marginTop: -2, textAlign: 'center' },
});
