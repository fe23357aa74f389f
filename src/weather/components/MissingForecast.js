import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../shared/components/EmptyState.js';
import { QueryState } from '../../shared/components/QueryState.js';
import { Text } from '../../shared/components/Text.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { useRefreshState } from '../hooks/useForecasts.js';

/** Takes the place of a forecast that is loading, unreadable or not cached. */
export function MissingForecast({ query }) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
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
        <ActivityIndicator size="large" color={colors.accentText} aria-hidden />
        <Text color="muted">{t('refreshing')}</Text>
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
});
