import { useRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { SetupWizard } from './components/setup/SetupWizard.js';
import { useOpenAttempts } from './hooks/useAttempts.js';
import { useTeams } from './hooks/useTeams.js';

export function TeamSetupScreen({ route }) {
  const { questId } = route.params;
  const queries = [useRecord('quests', questId), useTeams(), useOpenAttempts()];
  const pendingQuery = queries.find((query) => !query.data);
  if (pendingQuery) {
    return <QueryScreen query={pendingQuery} />;
  }
  const [quest, teams, openAttempts] = queries.map((query) => query.data);
  return (
    <SetupWizard
      quest={quest}
      teams={teams}
      openAttempts={openAttempts.filter(({ quest_id }) => quest_id === questId)}
    />
  );
}
