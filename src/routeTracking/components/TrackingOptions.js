import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { SwitchRow } from '../../shared/components/SwitchRow.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useRouteQuest } from '../hooks/useRouteQuest.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { useNextCue } from '../hooks/useWaypointDistances.js';

function NarrationSwitch({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const { routeTracking } = useRuntime();
  const isEnabled = useRouteTracking((state) => state.isNarrationEnabled);
  const next = useNextCue(route);
  const subtitle =
    isEnabled && next
      ? t('narration.next', { title: localize(next.record, 'title'), distance: next.distance })
      : t('narration.switchSubtitle');
  return (
    <SwitchRow
      icon={isEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
      title={t('narration.switchTitle')}
      subtitle={subtitle}
      value={isEnabled}
      onValueChange={routeTracking.setNarrationEnabled}
    />
  );
}

export function TrackingOptions({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const quest = useRouteQuest(route);
  const { questSession } = useRuntime();

  function openQuest() {
    const { attempt } = questSession.store.getState();
    if (attempt?.quest_id === quest.id) {
      navigation.navigate('QuestPlay', { attemptId: attempt.id }, { pop: true });
    } else {
      navigation.navigate('Quest', { id: quest.id });
    }
  }

  return (
    <RowGroup>
      <NarrationSwitch route={route} />
      {quest && (
        <ListRow
          icon="flag-outline"
          title={t('playQuest')}
          subtitle={localize(quest, 'title')}
          onPress={openQuest}
        />
      )}
      <ListRow icon="sunny-outline" title={t('awake.title')} subtitle={t('awake.subtitle')} />
    </RowGroup>
  );
}
