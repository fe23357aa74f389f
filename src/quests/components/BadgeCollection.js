import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { Medallion } from './Medallion.js';

/** Every quest's badge; those that no team on this phone has earned are dimmed. */
export function BadgeCollection({ quests, bestScores }) {
  const { t } = useTranslation('quests');
  const isEarned = (quest) => bestScores.some((best) => best.quest_id === quest.id);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <Text variant="strong">{t('badges.title')}</Text>
        <Text variant="caption" color="muted">
          {t('badges.count', { earned: quests.filter(isEarned).length, total: quests.length })}
        </Text>
      </View>
      <View style={styles.badges}>
        {quests.map((quest) => (
          <Medallion
            key={quest.id}
            name={quest.badge_artwork}
            size={40}
            isLocked={!isEarned(quest)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 14, gap: 6 },
  text: { flexGrow: 1 },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
