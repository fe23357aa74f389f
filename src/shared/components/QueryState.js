import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { EmptyState } from './EmptyState.js';

/** Stands in for a query without data: failed, loading, or null because the record was removed. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
  return (
    <ActivityIndicator
      size="large"
      color={colors.accentText}
      aria-label={t('loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
