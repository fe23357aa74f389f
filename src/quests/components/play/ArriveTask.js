import { Button } from '../../../shared/components/Button.js';
import { useConfirmation } from '../../../shared/components/ConfirmationProvider.js';
import { GuardedButton } from '../../../shared/components/GuardedButton.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useLocationStatus } from '../../../shared/location/useLocation.js';
import { ARRIVAL_ANSWERS, calculateHalfPoints } from '../../utils/scoring.js';
import { canConfirmByLocation } from '../../utils/stopGuidance.js';
import { LocationNotice } from '../LocationNotice.js';
import { TaskMessage } from './TaskMessage.js';
import { TaskPage } from './TaskPage.js';

function ArrivalControls({ stop, task }) {
  const { t } = useTranslation('quests');
  const { formatMeters } = useLocale();
  const requestConfirmation = useConfirmation();
  const canDetectArrival = canConfirmByLocation(useLocationStatus());
  const halfPoints = calculateHalfPoints(stop);

  async function confirmManualArrival() {
    const isConfirmed = await requestConfirmation({
      title: t('arrive.manualTitle'),
      message: t('arrive.manualMessage', { half: halfPoints, points: stop.points }),
      confirmLabel: t('arrive.confirm', { count: halfPoints }),
      cancelLabel: t('arrive.keepLooking'),
    });
    if (isConfirmed) {
      task.submitAnswer(ARRIVAL_ANSWERS.manual);
    }
  }

  if (task.hasArrived) {
    return (
      <>
        <TaskMessage color="success" message={t('arrive.detected')} />
        <GuardedButton
          icon="flag"
          label={t('arrive.confirm', { count: stop.points })}
          onPress={() => task.submitAnswer(ARRIVAL_ANSWERS.byLocation)}
        />
      </>
    );
  }
  if (!canDetectArrival) {
    return (
      <>
        <TaskMessage color="warning" message={t('arrive.halfPoints')} />
        <GuardedButton
          icon="flag"
          label={t('arrive.confirm', { count: halfPoints })}
          onPress={() => task.submitAnswer(ARRIVAL_ANSWERS.manual)}
        />
      </>
    );
  }
  return (
    <>
      <TaskMessage
        color="warning"
        message={t('arrive.goal', { count: stop.points, radius: formatMeters(stop.radius_m) })}
      />
      <Button variant="secondary" label={t('arrive.manual')} onPress={confirmManualArrival} />
    </>
  );
}

/** The team collects an arrival with a tap, so that the story stays until it has been read. */
export function ArriveTask({ attempt, stop, task }) {
  return (
    <TaskPage attempt={attempt} task={task} footer={<ArrivalControls stop={stop} task={task} />}>
      {!task.hasArrived && <LocationNotice />}
    </TaskPage>
  );
}
