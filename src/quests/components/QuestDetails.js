import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { SourceList } from '../../content/SourceList.js';
import { usePoiSummaries, useSummaries } from '../../content/useContent.js';
import { Badge } from '../../shared/components/Badge.js';
import { Button } from '../../shared/components/Button.js';
import { DetailLayout } from '../../shared/components/DetailLayout.js';
import { FigureRow } from '../../shared/components/FigureRow.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useLeaderboard, useOpenAttempts } from '../hooks/useAttempts.js';
import { sumPoints } from '../utils/scoring.js';
import { GuideSpeech } from './GuideSpeech.js';
import { LeaderboardRow } from './LeaderboardRow.js';
import { Medallion } from './Medallion.js';
import { OpenAttemptCard } from './OpenAttemptCard.js';

const TOP_RESULT_COUNT = 3;

function OpenAttempts({ questId }) {
  const attempts = useOpenAttempts().data?.filter(({ quest_id }) => quest_id === questId);
  return attempts?.map((attempt) => <OpenAttemptCard key={attempt.id} attempt={attempt} />);
}

function QuestFacts({ quest, isBadgeEarned }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const startPoiId = quest.stops[0].object_id;
  const startPoi = usePoiSummaries([startPoiId]).data?.get(startPoiId);
  const trail = useSummaries('trails').data?.find(({ id }) => id === quest.trail_id);
  return (
    <RowGroup>
      <ListRow
        leading={<Medallion name={quest.badge_artwork} size={56} />}
        title={localize(quest, 'badge_name')}
        subtitle={t(isBadgeEarned ? 'badges.earned' : 'badges.toEarn')}
      />
      {startPoi && (
        <ListRow
          icon="location-outline"
          title={localize(startPoi, 'title')}
          subtitle={t('detail.start')}
          onPress={() => navigation.push('Poi', { id: startPoi.id })}
        />
      )}
      {trail && (
        <ListRow
          icon="trail-sign-outline"
          title={localize(trail, 'name')}
          subtitle={t('detail.trail')}
          onPress={() => navigation.navigate('Trail', { id: trail.id })}
        />
      )}
    </RowGroup>
  );
}

function TopResults({ questId, attempts }) {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  return (
    <Section title={t('detail.topResults')}>
      {attempts?.length === 0 && <Text color="muted">{t('leaderboard.emptyMessage')}</Text>}
      <RowGroup>
        {attempts?.slice(0, TOP_RESULT_COUNT).map((attempt) => (
          <LeaderboardRow key={attempt.id} attempt={attempt} />
        ))}
        <ListRow
          icon="trophy-outline"
          title={t('leaderboard.title')}
          onPress={() => navigation.navigate('Leaderboard', { questId })}
        />
      </RowGroup>
    </Section>
  );
}

export function QuestDetails({ quest }) {
  const { t } = useTranslation('quests');
  const { localize, formatDuration } = useLocale();
  const navigation = useNavigation();
  const rankedAttempts = useLeaderboard(quest.id).data;

  return (
    <DetailLayout
      hero={
        <>
          <Artwork name={quest.artwork} style={StyleSheet.absoluteFill} />
          <FontScaleLimit>
            <Badge tone="overlay" label={t('detail.illustration')} style={styles.credit} />
          </FontScaleLimit>
        </>
      }
      eyebrow={t('detail.eyebrow')}
      title={localize(quest, 'title')}
      footer={
        <Button
          icon="flag"
          label={t('detail.play')}
          onPress={() => navigation.navigate('TeamSetup', { questId: quest.id })}
        />
      }
    >
      <FigureRow
        figures={[
          { value: quest.stops.length, label: t('detail.stops') },
          { value: formatDuration(quest.est_minutes), label: t('detail.playTime') },
          { value: sumPoints(quest.stops), label: t('detail.points') },
        ]}
      />
      <OpenAttempts questId={quest.id} />
      <GuideSpeech quest={quest} text={localize(quest, 'intro')} />
      <QuestFacts quest={quest} isBadgeEarned={rankedAttempts?.length > 0} />
      <TopResults questId={quest.id} attempts={rankedAttempts} />
      <SourceList sources={quest.sources} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', right: spacing.gap, bottom: spacing.gap },
});
