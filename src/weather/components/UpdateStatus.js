import { StyleSheet, View } from 'react-native';
import { Badge } from '../../shared/components/Badge.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Spinner } from '../../shared/components/Spinner.js';
import { Text } from '../../shared/components/Text.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { MIN_TOUCH_SIZE, spacing } from '../../shared/theme/tokens.js';
import { useRefreshState } from '../hooks/useForecasts.js';
import { useWeatherText } from '../hooks/useWeatherText.js';

/** The button serves those who cannot pull to refresh, such as screen reader users. */
function RefreshButton() {
  const { t } = useTranslation('weather');
  const { weather } = useRuntime();
  const { status } = useRefreshState();
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Badge
        tone="warning"
        icon="cloud-offline-outline"
        label={t('common:offline')}
        style={styles.badge}
      />
    );
  }
  if (status === 'refreshing') {
    return <Spinner label={t('refreshing')} style={styles.spinner} />;
  }
  return (
    <IconButton icon="refresh" color="accentText" label={t('refresh')} onPress={weather.refresh} />
  );
}

export function UpdateStatus({ forecast, time }) {
  const { describeUpdate } = useWeatherText();
  return (
    <View style={styles.row}>
      <Text variant="caption" color="muted" style={styles.text}>
        {describeUpdate(forecast, time)}
      </Text>
      <RefreshButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1 },
  badge: { alignSelf: 'center' },
  spinner: { width: MIN_TOUCH_SIZE },
});
