import { useRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { QuestDetails } from './components/QuestDetails.js';

export function QuestScreen({ route }) {
  const questQuery = useRecord('quests', route.params.id);
  if (!questQuery.data) {
    return <QueryScreen query={questQuery} />;
  }
  return <QuestDetails quest={questQuery.data} />;
}
