import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/useTranslation.js';
import { spacing } from '../theme/tokens.js';
import { EmptyState } from './EmptyState.js';
import { Spinner } from './Spinner.js';

/** Shows a query without data: failed, loading, or null because the record was removed. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }
  return <Spinner size="large" label={t('loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
