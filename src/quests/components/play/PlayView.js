import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../../shared/components/Screen.js';
import { useKeepAwake } from '../../../shared/device/useKeepAwake.js';
import { useLocationWatch } from '../../../shared/location/useLocation.js';
import { useArrivalDetection } from '../../hooks/useArrivalDetection.js';
import { useStopTask } from '../../hooks/useStopTask.js';
import { ArriveTask } from './ArriveTask.js';
import { ChoiceTask } from './ChoiceTask.js';
import { NumberTask } from './NumberTask.js';
import { OutcomePage } from './OutcomePage.js';
import { PausedPage } from './PausedPage.js';
import { PlayHeader } from './PlayHeader.js';

const TASK_COMPONENTS = { arrive: ArriveTask, choice: ChoiceTask, number: NumberTask };

/** The task's state lives here, so that a pause keeps a typed answer. */
function StopView({ attempt, stopIndex, onContinue }) {
  const stop = attempt.quest.stops[stopIndex];
  const answer = attempt.answers[stopIndex];
  const task = useStopTask(stop);
  if (attempt.state === 'paused' || attempt.state === 'abandoned') {
    return <PausedPage attempt={attempt} />;
  }
  if (stopIndex < attempt.current_stop) {
    return <OutcomePage attempt={attempt} stop={stop} answer={answer} onContinue={onContinue} />;
  }
  const Task = TASK_COMPONENTS[stop.task_type];
  return <Task attempt={attempt} stop={stop} firstTry={answer} task={task} />;
}

export function PlayView({ attempt }) {
  const navigation = useNavigation();
  // Stays one behind `current_stop` while the team reads the outcome of an answer.
  const [shownIndex, setShownIndex] = useState(() =>
    Math.min(attempt.current_stop, attempt.stop_count - 1),
  );
  const isFinished = attempt.state === 'finished';
  useKeepAwake(attempt.state === 'in_progress');
  useLocationWatch(!isFinished);
  useArrivalDetection(attempt);

  function continuePlay() {
    if (isFinished) {
      navigation.replace('QuestResults', { attemptId: attempt.id, isJustFinished: true });
    } else {
      setShownIndex(attempt.current_stop);
    }
  }

  return (
    <Screen isScrollable={false} header={<PlayHeader attempt={attempt} />}>
      <StopView
        key={shownIndex}
        attempt={attempt}
        stopIndex={shownIndex}
        onContinue={continuePlay}
      />
    </Screen>
  );
}
