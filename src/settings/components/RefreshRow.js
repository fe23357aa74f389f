import { ActivityIndicator } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { useTheme } from '../../shared/theme/useTheme.js';

/** A row that fetches something when pressed, and announces the result in its subtitle. */
export function RefreshRow({ icon, hue, isRefreshing, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-live="polite"
      aria-busy={isRefreshing}
      leading={<IconTile icon={icon} hue={hue} />}
      trailing={
        isRefreshing ? (
          <ActivityIndicator color={colors.accentText} aria-hidden />
        ) : (
          <Icon name="refresh" color="accentText" />
        )
      }
      {...rowProps}
    />
  );
}
