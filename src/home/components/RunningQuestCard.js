import { OpenAttemptCard } from '../../quests/components/OpenAttemptCard.js';
import { useOpenAttempts } from '../../quests/hooks/useAttempts.js';

/** The newest unfinished attempt, if there is one. */
export function RunningQuestCard() {
  const attempt = useOpenAttempts().data?.[0];
  return attempt ? <OpenAttemptCard attempt={attempt} /> : null;
}
