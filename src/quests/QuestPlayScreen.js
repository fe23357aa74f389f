import { AttemptQueryScreen } from './components/AttemptQueryScreen.js';
import { PlayView } from './components/play/PlayView.js';
import { usePlayedAttempt } from './hooks/useQuestSession.js';

/** Resumes the attempt when it opens, and pauses and saves it however it is left. */
export function QuestPlayScreen({ route }) {
  const attemptQuery = usePlayedAttempt(route.params.attemptId);
  const attempt = attemptQuery.data;
  if (!attempt) {
    return <AttemptQueryScreen query={attemptQuery} />;
  }
  return <PlayView key={attempt.id} attempt={attempt} />;
}
