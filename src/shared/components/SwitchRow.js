import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { ListRow } from './ListRow.js';

/** A tap anywhere on the row toggles the switch; a screen reader reaches the switch itself. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={colors.onFill}
          activeThumbColor={colors.onFill}
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      }
    />
  );
}
