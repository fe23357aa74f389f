import { IconTile } from '../../shared/components/IconTile.js';
import { SwitchRow } from '../../shared/components/SwitchRow.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSetting } from '../../shared/settings/useSetting.js';

export function WifiOnlyRow() {
  const { t } = useTranslation('settings');
  const [isWifiOnly, saveIsWifiOnly] = useSetting('isWifiOnly');
  return (
    <SwitchRow
      leading={<IconTile icon="wifi" hue="slate" />}
      title={t('offline.wifiOnly')}
      subtitle={t('offline.wifiOnlyHint')}
      value={isWifiOnly}
      onValueChange={saveIsWifiOnly}
    />
  );
}
