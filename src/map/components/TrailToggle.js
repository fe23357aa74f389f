import { View } from 'react-native';
import { useRouteRecord } from '../../content/useContent.js';
import { Icon } from '../../shared/components/Icon.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, shadows, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';

/** Switches the line of the trail from which the map was opened. */
export function TrailToggle() {
  const { t } = useTranslation('map');
  const { localize } = useLocale();
  const styles = useStyles();
  const overlay = useMapState((state) => state.trailOverlay);
  const { toggleTrail, closeTrail } = useMapActions();
  const { data: trail } = useRouteRecord('trails', overlay?.trailId);
  if (!trail) return null;

  const { isVisible } = overlay;
  const name = localize(trail, 'name');
  return (
    <View style={styles.bar}>
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={isVisible}
        onPress={toggleTrail}
        style={styles.toggle}
      >
        <Icon
          name={isVisible ? 'eye' : 'eye-off-outline'}
          size={20}
          color={isVisible ? 'accentText' : 'muted'}
        />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {trail.is_schematic && (
            <Text variant="caption" color="muted">
              {t('trail.schematic')}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton icon="close" color="muted" label={t('trail.close')} onPress={closeTrail} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gap,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.page,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
