import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSummaries } from '../content/useContent.js';
import { CardList } from '../shared/components/CardList.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { Notice } from '../shared/components/Notice.js';
import { QueryState } from '../shared/components/QueryState.js';
import { Screen } from '../shared/components/Screen.js';
import { LargeHeader } from '../shared/components/ScreenHeader.js';
import { ScrollContent } from '../shared/components/ScrollContent.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { BadgeCollection } from './components/BadgeCollection.js';
import { QuestListItem } from './components/QuestListItem.js';
import { useBestScores, useOpenAttempts } from './hooks/useAttempts.js';
import { createQuestListItems } from './utils/questList.js';

/** The quests stay readable when the user's own records fail to load. */
function QuestList({ quests, trails }) {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  const userQueries = [useOpenAttempts(), useBestScores()];
  const [openAttempts, bestScores] = userQueries.map((query) => query.data ?? []);
  const items = createQuestListItems({ quests, trails, openAttempts, bestScores });

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="flag-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.openTrails'), onPress: () => navigation.navigate('TrailsTab') }}
        />
      </ScrollContent>
    );
  }
  const header = userQueries.some((query) => query.isError) ? (
    <Notice
      tone="danger"
      title={t('list.loadFailed')}
      action={{
        label: t('common:retry'),
        onPress: () => userQueries.forEach((query) => query.refetch()),
      }}
    />
  ) : (
    <BadgeCollection quests={quests} bestScores={bestScores} />
  );
  return (
    <CardList
      items={items}
      getKey={(item) => item.key}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderCard={(item) => <QuestListItem item={item} />}
    />
  );
}

export function QuestsScreen() {
  const { t } = useTranslation('quests');
  const questsQuery = useSummaries('quests');
  const trailsQuery = useSummaries('trails');
  const pendingQuery = [questsQuery, trailsQuery].find((query) => !query.data);
  return (
    <Screen
      isScrollable={Boolean(pendingQuery)}
      header={<LargeHeader eyebrow={t('tagline')} title={t('title')} />}
    >
      {pendingQuery ? (
        <QueryState query={pendingQuery} />
      ) : (
        <QuestList quests={questsQuery.data} trails={trailsQuery.data} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gap },
});
