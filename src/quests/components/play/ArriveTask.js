import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.js';
import { useConfirmation } from '../../../shared/components/ConfirmationProvider.js';
import { Notice } from '../../../shared/components/Notice.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useLocationStatus } from '../../../shared/location/useLocation.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { ARRIVAL_ANSWERS, calculateHalfPoints } from '../../utils/scoring.js';
import { canConfirmByLocation } from '../../utils/stopGuidance.js';
import { LocationNotice } from '../LocationNotice.js';
import { GuardedButton } from './GuardedButton.js';
import { TaskPage } from './TaskPage.js';

/** The team collects an arrival with a tap, so that the story stays until it has been read. */
export function ArriveTask({ attempt, stop, task }) {
  const { t } = useTranslation('quests');
  const { formatMeters } = useLocale();
  const requestConfirmation = useConfirmation();
  const canDetectArrival = canConfirmByLocation(useLocationStatus());
  const halfPoints = calculateHalfPoints(stop);
  useAnnouncement(task.hasArrived && t('arrive.detected'));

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

  if (task.hasArrived || !canDetectArrival) {
    const answer = task.hasArrived ? ARRIVAL_ANSWERS.byLocation : ARRIVAL_ANSWERS.manual;
    const footer = (
      <GuardedButton
        icon="flag"
        label={t('arrive.confirm', { count: task.hasArrived ? stop.points : halfPoints })}
        onPress={() => task.submitAnswer(answer)}
      />
    );
    return (
      <TaskPage attempt={attempt} task={task} footer={footer}>
        {task.hasArrived ? (
          <Notice tone="success" title={t('arrive.detected')} />
        ) : (
          <LocationNotice />
        )}
      </TaskPage>
    );
  }

  const footer = (
    <Button variant="secondary" label={t('arrive.manual')} onPress={confirmManualArrival} />
  );
  return (
    <TaskPage attempt={attempt} task={task} footer={footer}>
      <Notice
        tone="warning"
        icon="flag"
        title={t('arrive.goal', { count: stop.points })}
        message={t('arrive.goalMessage', { radius: formatMeters(stop.radius_m) })}
      />
    </TaskPage>
  );
}
