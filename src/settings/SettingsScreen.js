import { IconTile } from '../shared/components/IconTile.js';
import { ListRow } from '../shared/components/ListRow.js';
import { RowGroup } from '../shared/components/RowGroup.js';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { Section } from '../shared/components/Section.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { LanguageControl } from './components/LanguageControl.js';
import { OfflineSection } from './components/OfflineSection.js';
import { ThemeControl } from './components/ThemeControl.js';
import { UserDataSection } from './components/UserDataSection.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <OfflineSection />
      <Section title={t('language')}>
        <LanguageControl />
      </Section>
      <Section title={t('theme.title')}>
        <ThemeControl />
      </Section>
      <UserDataSection />
      <Section title={t('general')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="speedometer" hue="slate" />}
            title={t('units')}
            subtitle={t('unitsValue')}
          />
          <ListRow
            leading={<IconTile icon="information-circle" hue="blue" />}
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
