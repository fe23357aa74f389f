import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../i18n/useTranslation.js';
import { IconButton } from './IconButton.js';

export function BackButton(iconButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      onPress={() => navigation.goBack()}
      {...iconButtonProps}
    />
  );
}
