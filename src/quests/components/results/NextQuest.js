import { useSummaries } from '../../../content/useContent.js';
import { Notice } from '../../../shared/components/Notice.js';
import { Section } from '../../../shared/components/Section.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useBestScores } from '../../hooks/useAttempts.js';
import { findNextQuest } from '../../utils/questList.js';
import { BadgeCollection } from '../BadgeCollection.js';
import { QuestCard } from '../QuestCard.js';

/** The badges so far, and a quest whose badge is still missing. */
export function NextQuest({ finishedQuestId }) {
  const { t } = useTranslation('quests');
  const quests = useSummaries('quests').data;
  const trails = useSummaries('trails').data;
  const bestScores = useBestScores().data;
  if (!quests || !trails || !bestScores) {
    return null;
  }
  const nextQuest = findNextQuest(quests, bestScores, finishedQuestId);
  return (
    <Section title={t('results.next')}>
      <BadgeCollection quests={quests} bestScores={bestScores} />
      {nextQuest ? (
        <QuestCard quest={nextQuest} trail={trails.find(({ id }) => id === nextQuest.trail_id)} />
      ) : (
        <Notice tone="warning" icon="trophy" title={t('badges.complete')} />
      )}
    </Section>
  );
}
