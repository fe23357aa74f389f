import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { HomeTile } from './HomeTile.js';

export function TrailsTile() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <HomeTile
      icon="trail-sign"
      hue="green"
      title={t('trails:title')}
      status={t('trailsStatus')}
      onPress={() => navigation.navigate('TrailsTab')}
    />
  );
}
