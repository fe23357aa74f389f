import { StyleSheet } from 'react-native';
import { Button } from '../../shared/components/Button.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { MediaPackCard } from './MediaPackCard.js';
import { useMediaPackBytes, useMediaPackCommand, useMediaPackState } from './useMediaPack.js';

/** Offers the media pack beside missing media, and then shows its download until that completes. */
export function DownloadMediaButton() {
  const { t } = useTranslation('mediaPack');
  const { formatMegabytes } = useLocale();
  const status = useMediaPackState((state) => state.status);
  const totalBytes = useMediaPackBytes();
  const runCommand = useMediaPackCommand();

  if (status === 'loading' || status === 'complete') return null;
  if (status !== 'absent') return <MediaPackCard />;

  const label = t('actionNames.download');
  return (
    <Button
      variant="plain"
      icon="download-outline"
      label={totalBytes > 0 ? `${label} · ${formatMegabytes(totalBytes)}` : label}
      onPress={() => runCommand('download')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.gap },
});
