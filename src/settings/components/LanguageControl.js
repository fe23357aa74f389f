import { SegmentedControl } from '../../shared/components/SegmentedControl.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSetting } from '../../shared/settings/useSetting.js';

// Each language is named in itself, so that its speakers find it.
const LANGUAGE_OPTIONS = [
  { value: 'pl', label: 'Polski' },
  { value: 'en', label: 'English' },
];

export function LanguageControl() {
  const { t } = useTranslation('settings');
  const [language, saveLanguage] = useSetting('language');
  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={saveLanguage}
    />
  );
}
