import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { Badge } from '../../shared/components/Badge.js';
import { Card } from '../../shared/components/Card.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { Medallion } from './Medallion.js';

const PORTRAIT_SIZE = 72;

/**
 * `quest` and `trail` are summaries. `best` is the quest's best score row, if it has one.
 * Memoised, because its list stays mounted during play and renders after every answer.
 */
export const QuestCard = memo(function QuestCard({ quest, trail, best }) {
  const { t } = useTranslation('quests');
  const { localize, formatDuration } = useLocale();
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      testID={`quest-${quest.id}`}
      onPress={() => navigation.navigate('Quest', { id: quest.id })}
    >
      <Artwork name={quest.artwork} style={styles.artwork} />
      <View style={styles.portrait}>
        <Medallion name={quest.guide_artwork} size={PORTRAIT_SIZE} />
      </View>
      <View style={styles.text}>
        {trail && (
          <Text variant="label" color="accentText" style={styles.trail}>
            {localize(trail, 'name')}
          </Text>
        )}
        <Text variant="heading">{localize(quest, 'title')}</Text>
        <View style={styles.facts}>
          <Badge icon="flag-outline" label={t('stopCount', { count: quest.stop_count })} />
          <Badge icon="time-outline" label={formatDuration(quest.est_minutes)} />
          {best && (
            <Badge icon="trophy" tone="warning" label={t('bestScore', { points: best.score })} />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  artwork: { height: 150 },
  portrait: { position: 'absolute', top: 150 - PORTRAIT_SIZE + 26, right: spacing.gap },
  text: { gap: 2, padding: 14 },
  trail: { marginRight: PORTRAIT_SIZE },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
