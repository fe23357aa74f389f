import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { formatDegrees } from '../utils/formatValues.js';
import { WeatherIcon } from './WeatherIcon.js';

/** A choice of the picker, with the icon and the high of `today` if a forecast is cached. */
export function MunicipalityRow({ municipality, today, isSelected, onPress }) {
  const { t } = useTranslation('weather');
  const typeName = t(`municipalityTypes.${municipality.type}`);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={`${municipality.name}, ${typeName}`}
      title={municipality.name}
      subtitle={typeName}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'outline'}
        />
      }
      trailing={
        today ? (
          <View style={styles.today}>
            <WeatherIcon weatherCode={today.weatherCode} size={28} />
            <Text variant="strong" style={styles.temperature}>
              {formatDegrees(today.maxTemperature)}
            </Text>
          </View>
        ) : null
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  today: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  temperature: { minWidth: 32, textAlign: 'right' },
});
