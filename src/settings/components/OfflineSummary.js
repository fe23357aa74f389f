import { View } from 'react-native';
import { useTilePackState } from '../../map/hooks/useTilePack.js';
import { useMediaPackState } from '../../media/pack/useMediaPack.js';
import { Card } from '../../shared/components/Card.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useIsForecastCached } from '../../weather/hooks/useForecasts.js';

/** Returns `[{ name, isReady }]`. A build without a map has no tiles to wait for. */
function useOfflineParts() {
  const isMediaReady = useMediaPackState((state) => state.status === 'complete');
  const tileStatus = useTilePackState((state) => state.status);
  const isForecastCached = useIsForecastCached();
  return [
    { name: 'guide', isReady: true },
    { name: 'media', isReady: isMediaReady },
    tileStatus !== 'unavailable' && { name: 'tiles', isReady: tileStatus === 'downloaded' },
    { name: 'forecast', isReady: isForecastCached },
  ].filter(Boolean);
}

function OfflinePart({ name, isReady }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const label = t(`offline.parts.${name}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t(isReady ? 'offline.partReady' : 'offline.partMissing', { label })}
      style={styles.part}
    >
      <Icon
        name={isReady ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={isReady ? 'success' : 'muted'}
      />
      <Text variant="label" color={isReady ? 'text' : 'muted'} style={styles.partLabel}>
        {label}
      </Text>
    </View>
  );
}

/** Shows which parts of the guide are available offline. */
export function OfflineSummary() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const parts = useOfflineParts();
  const readyCount = parts.filter((part) => part.isReady).length;
  const isReady = readyCount === parts.length;
  return (
    <Card style={isReady && styles.readyCard}>
      <View aria-live="polite">
        <Text variant="strong" color={isReady ? 'success' : 'text'}>
          {t(isReady ? 'offline.ready' : 'offline.partlyReady', {
            readyCount,
            total: parts.length,
          })}
        </Text>
        <Text variant="caption" color="muted">
          {t(isReady ? 'offline.readyHint' : 'offline.partlyReadyHint')}
        </Text>
      </View>
      <View style={styles.parts}>
        {parts.map((part) => (
          <OfflinePart key={part.name} {...part} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readyCard: { backgroundColor: colors.successSurface },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  part: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  partLabel: { flexShrink: 1, paddingRight: spacing.sm },
}));
