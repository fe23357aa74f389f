import { useRecord } from '../content/useContent.js';
import { Button } from '../shared/components/Button.js';
import { Card } from '../shared/components/Card.js';
import { CardList } from '../shared/components/CardList.js';
import { useConfirmation } from '../shared/components/ConfirmationProvider.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { IconButton } from '../shared/components/IconButton.js';
import { ListRow } from '../shared/components/ListRow.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { useLocale } from '../shared/i18n/useLocale.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { createThemedStyles } from '../shared/theme/useTheme.js';
import { LeaderboardRow } from './components/LeaderboardRow.js';
import { Medallion } from './components/Medallion.js';
import { useDeleteAttempt, useLeaderboard } from './hooks/useAttempts.js';

/** `quest` is missing if an update removed it; the attempts keep its title. */
function RankedList({ quest, attempts, highlightedAttemptId }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDeleteAttempt();

  async function confirmDelete({ id, team_name: team, score: points }) {
    const isConfirmed = await requestConfirmation({
      title: t('leaderboard.deleteTitle'),
      message: t('leaderboard.deleteMessage', { team, points }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(id);
    }
  }

  return (
    <CardList
      items={attempts}
      ListHeaderComponent={
        <ListRow
          leading={quest && <Medallion name={quest.badge_artwork} size={64} />}
          title={localize(quest ?? attempts[0], 'title')}
          subtitle={t('leaderboard.order')}
          style={styles.heading}
        />
      }
      renderCard={(attempt) => (
        <Card isFlush style={[styles.card, attempt.id === highlightedAttemptId && styles.own]}>
          <LeaderboardRow attempt={attempt} style={styles.row} />
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('leaderboard.delete', { team: attempt.team_name, rank: attempt.rank })}
            onPress={() => confirmDelete(attempt)}
          />
        </Card>
      )}
    />
  );
}

export function LeaderboardScreen({ route, navigation }) {
  const { questId, highlightedAttemptId } = route.params;
  const { t } = useTranslation('quests');
  const quest = useRecord('quests', questId).data;
  const attemptsQuery = useLeaderboard(questId);
  const attempts = attemptsQuery.data;
  if (!attempts) {
    return <QueryScreen query={attemptsQuery} title={t('leaderboard.title')} />;
  }
  const isEmpty = attempts.length === 0;
  const footer = quest && (
    <Button
      icon="flag"
      label={t(isEmpty ? 'detail.play' : 'leaderboard.playAgain')}
      onPress={() => navigation.navigate('TeamSetup', { questId })}
    />
  );
  return (
    <Screen
      isScrollable={isEmpty}
      header={<BackHeader title={t('leaderboard.title')} />}
      footer={footer}
    >
      {isEmpty ? (
        <EmptyState
          icon="trophy-outline"
          title={t('leaderboard.emptyTitle')}
          message={t('leaderboard.emptyMessage')}
        />
      ) : (
        <RankedList quest={quest} attempts={attempts} highlightedAttemptId={highlightedAttemptId} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingHorizontal: 0, paddingTop: 0 },
  card: { flexDirection: 'row', alignItems: 'center' },
  own: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  row: { flex: 1, paddingRight: spacing.xs },
}));
