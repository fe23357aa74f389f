import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { SwitchRow } from '../../shared/components/SwitchRow.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useRouteQuest } from '../hooks/useRouteQuest.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';

export function TrackingOptions({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const { routeTracking } = useRuntime();
  const isNarrationEnabled = useRouteTracking((state) => state.isNarrationEnabled);
  const quest = useRouteQuest(route);
  return (
    <RowGroup>
      <SwitchRow
        icon={isNarrationEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
        title={t('narration.switchTitle')}
        subtitle={t('narration.switchSubtitle')}
        value={isNarrationEnabled}
        onValueChange={routeTracking.setNarrationEnabled}
      />
      {quest && (
        <ListRow
          icon="flag-outline"
          title={t('playQuest')}
          subtitle={localize(quest, 'title')}
          onPress={() => navigation.navigate('Quest', { id: quest.id })}
        />
      )}
      <ListRow icon="sunny-outline" title={t('awake.title')} subtitle={t('awake.subtitle')} />
    </RowGroup>
  );
}
