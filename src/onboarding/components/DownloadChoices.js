import { StyleSheet, View } from 'react-native';
import { useMediaPackBytes } from '../../media/pack/useMediaPack.js';
import { WifiOnlyRow } from '../../settings/components/WifiOnlyRow.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { Notice } from '../../shared/components/Notice.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { SwitchRow } from '../../shared/components/SwitchRow.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { InstallRow } from './InstallRow.js';

/** `selection` is `{ media, tiles }`: whether each is to be downloaded. */
export function DownloadChoices({ selection, onChange }) {
  const { t } = useTranslation('onboarding');
  const { formatMegabytes } = useLocale();
  const { map } = useServices();
  const mediaBytes = useMediaPackBytes();
  const isOffline = useIsOffline();
  return (
    <View style={styles.choices}>
      {isOffline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      <RowGroup>
        <InstallRow />
        <SwitchRow
          leading={<IconTile icon="images" hue="violet" />}
          title={t('mediaPack:title')}
          subtitle={
            mediaBytes > 0
              ? t('media.withSize', { size: formatMegabytes(mediaBytes) })
              : t('media.withoutSize')
          }
          value={selection.media}
          onValueChange={(media) => onChange({ ...selection, media })}
        />
        {map.isAvailable && (
          <SwitchRow
            leading={<IconTile icon="map" hue="green" />}
            title={t('map:tiles.title')}
            subtitle={t('tiles')}
            value={selection.tiles}
            onValueChange={(tiles) => onChange({ ...selection, tiles })}
          />
        )}
        <WifiOnlyRow />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.gap, padding: spacing.page, paddingBottom: spacing.xs },
});
