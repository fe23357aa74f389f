import { View } from 'react-native';
import { Button } from '../../shared/components/Button.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, shadows, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useMapActions } from '../hooks/useMapSession.js';
import { useTilePackState } from '../hooks/useTilePack.js';

/** Shows while the map lacks its tiles: on the overview, or after a failed download. */
export function TilesBanner({ baseLayer }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { showView } = useMapActions();
  const status = useTilePackState((state) => state.status);
  const isOverview = baseLayer === 'overview';
  if (['checking', 'downloaded'].includes(status) || (!isOverview && status !== 'failed'))
    return null;

  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={20} color="warning" />
      <View style={styles.text}>
        <Text variant="label">{t('banner.title')}</Text>
        {isOverview && (
          <Text variant="caption" color="muted">
            {t('banner.message')}
          </Text>
        )}
      </View>
      <Button variant="plain" label={t('banner.list')} onPress={() => showView('list')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gap,
    marginBottom: spacing.sm,
    paddingLeft: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.warningSurface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
