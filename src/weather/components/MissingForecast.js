import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../shared/components/EmptyState.js';
import { QueryState } from '../../shared/components/QueryState.js';
import { Spinner } from '../../shared/components/Spinner.js';
import { Text } from '../../shared/components/Text.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useRefreshState } from '../hooks/useForecasts.js';

/** Replaces a forecast that is loading, unreadable or not cached. */
export function MissingForecast({ query }) {
  const { t } = useTranslation('weather');
  const { weather } = useRuntime();
  const { status } = useRefreshState();
  const isOffline = useIsOffline();

  if (!query.data) {
    return <QueryState query={query} />;
  }
  // With status 'idle', the screen's first refresh is about to start.
  if (!isOffline && ['idle', 'refreshing'].includes(status)) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
        <Text color="muted" style={styles.message}>
          {t('refreshing')}
        </Text>
      </View>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('noForecast.title')}
      message={t('noForecast.message')}
      action={isOffline ? undefined : { label: t('common:retry'), onPress: weather.refresh }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.page },
  message: { textAlign: 'center' },
});
