import { EmptyState } from '../../shared/components/EmptyState.js';
import { QueryScreen } from '../../shared/components/QueryScreen.js';
import { Screen } from '../../shared/components/Screen.js';
import { BackHeader } from '../../shared/components/ScreenHeader.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

/** A whole screen for an attempt that is loading, failed to load, or was deleted by the user. */
export function AttemptQueryScreen({ query }) {
  const { t } = useTranslation('quests');
  if (query.data !== null) {
    return <QueryScreen query={query} />;
  }
  return (
    <Screen header={<BackHeader />}>
      <EmptyState icon="trash-outline" title={t('deleted.title')} message={t('deleted.message')} />
    </Screen>
  );
}
