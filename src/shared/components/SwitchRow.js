import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={12}
          thumbColor={colors.onFill}
          activeThumbColor={colors.onFill}
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      }
    />
  );
}
