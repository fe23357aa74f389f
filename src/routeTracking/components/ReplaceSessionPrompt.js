import { useNavigation } from '@react-navigation/native';
import { Button } from '../../shared/components/Button.js';
import { EmptyState } from '../../shared/components/EmptyState.js';
import { Screen } from '../../shared/components/Screen.js';
import { BackHeader } from '../../shared/components/ScreenHeader.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

/** Asks before `routeKey` replaces `activeRoute`. */
export function ReplaceSessionPrompt({ activeRoute, routeKey }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const { routeTracking } = useRuntime();
  const footer = (
    <>
      <Button label={t('replace.confirm')} onPress={() => routeTracking.startSession(routeKey)} />
      <Button
        variant="secondary"
        label={t('replace.cancel')}
        onPress={() => navigation.setParams(routeTracking.store.getState().routeKey)}
      />
    </>
  );
  return (
    <Screen header={<BackHeader />} footer={footer}>
      <EmptyState
        icon="swap-horizontal"
        title={t('replace.title')}
        message={t('replace.message', {
          title: localize(activeRoute.record, activeRoute.titleField),
        })}
      />
    </Screen>
  );
}
