import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { SKY_CONTROL_COLOR } from '../weatherTokens.js';

export function MunicipalityButton({ municipality }) {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('changeMunicipality', { name: municipality.name })}
      onPress={() => navigation.navigate('MunicipalityPicker', { selectedId: municipality.id })}
      style={styles.button}
    >
      <Text variant="strong" color="onFill" style={styles.name}>
        {municipality.name}
      </Text>
      <Icon name="chevron-down" size={16} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.page,
    borderRadius: radii.round,
    backgroundColor: SKY_CONTROL_COLOR,
  },
  name: { flexShrink: 1, textAlign: 'center' },
});
