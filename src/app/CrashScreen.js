import { EmptyState } from '../shared/components/EmptyState.js';
import { Screen } from '../shared/components/Screen.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';

/** Replaces the navigator after a render error; its button mounts the navigator again. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('app');
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
