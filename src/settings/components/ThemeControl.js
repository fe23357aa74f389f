import { SegmentedControl } from '../../shared/components/SegmentedControl.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { THEME_PREFERENCES } from '../../shared/settings/settingsController.js';
import { useSetting } from '../../shared/settings/useSetting.js';

export function ThemeControl() {
  const { t } = useTranslation('settings');
  const [preference, savePreference] = useSetting('themePreference');
  return (
    <SegmentedControl
      label={t('theme.title')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={preference}
      onChange={savePreference}
    />
  );
}
