import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { OpenAttemptCard } from './OpenAttemptCard.js';
import { QuestCard } from './QuestCard.js';

/** Shows one item of `createQuestListItems`. */
export function QuestListItem({ item }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const navigation = useNavigation();
  switch (item.type) {
    case 'heading':
      return (
        <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
          {t(`list.${item.name}`)}
        </Text>
      );
    case 'attempt':
      return <OpenAttemptCard attempt={item.attempt} />;
    case 'quest':
      return <QuestCard quest={item.quest} trail={item.trail} best={item.best} />;
    case 'removedQuest':
      return (
        <Card isFlush>
          <ListRow
            icon="trophy-outline"
            title={localize(item.best, 'title')}
            subtitle={t('bestScore', { points: item.best.score })}
            onPress={() => navigation.navigate('Leaderboard', { questId: item.best.quest_id })}
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
