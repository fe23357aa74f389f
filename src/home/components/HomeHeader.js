import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge } from '../../shared/components/Badge.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { LargeHeader } from '../../shared/components/ScreenHeader.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <LargeHeader
      eyebrow={t('tagline')}
      title="Steenke"
      trailing={
        <>
          {isOffline && (
            <Badge icon="cloud-offline-outline" label={t('common:offline')} style={styles.badge} />
          )}
          <IconButton
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.settings}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  settings: { marginRight: -spacing.sm },
});
