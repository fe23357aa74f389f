import { Button } from '../shared/components/Button.js';
import { IconButton } from '../shared/components/IconButton.js';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { useLocale } from '../shared/i18n/useLocale.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useSharing } from '../shared/links/useSharing.js';
import { formatStopwatchTime } from '../shared/utils/time.js';
import { AttemptQueryScreen } from './components/AttemptQueryScreen.js';
import { GuideSpeech } from './components/GuideSpeech.js';
import { AnswerReview } from './components/results/AnswerReview.js';
import { BadgeAward } from './components/results/BadgeAward.js';
import { NextQuest } from './components/results/NextQuest.js';
import { ScoreCard } from './components/results/ScoreCard.js';
import { useAttempt } from './hooks/useAttempts.js';

export function QuestResultsScreen({ route, navigation }) {
  const { attemptId, isJustFinished } = route.params;
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const { shareText } = useSharing();
  const attemptQuery = useAttempt(attemptId);
  const attempt = attemptQuery.data;
  if (!attempt) {
    return <AttemptQueryScreen query={attemptQuery} />;
  }
  const { quest } = attempt;
  const title = localize(quest, 'title');

  function shareResult() {
    shareText(
      t('results.shareText', {
        team: attempt.team_name,
        title,
        badge: localize(quest, 'badge_name'),
        points: t('points', { count: attempt.score }),
        correct: attempt.correct,
        total: attempt.stop_count,
        time: formatStopwatchTime(attempt.elapsed_s),
      }),
    );
  }

  function openLeaderboard() {
    const params = { questId: quest.id, highlightedAttemptId: attemptId };
    navigation.navigate('Leaderboard', params, { pop: true });
  }

  const shareButton = (
    <IconButton icon="share-outline" label={t('common:share')} onPress={shareResult} />
  );
  return (
    <Screen
      header={<BackHeader title={title} trailing={shareButton} />}
      footer={<Button icon="trophy" label={t('leaderboard.title')} onPress={openLeaderboard} />}
    >
      <BadgeAward attempt={attempt} isJustFinished={isJustFinished} />
      <ScoreCard attempt={attempt} />
      <GuideSpeech quest={quest} text={localize(quest, 'ending')} />
      <NextQuest finishedQuestId={quest.id} />
      <AnswerReview attempt={attempt} />
    </Screen>
  );
}
