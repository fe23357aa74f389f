import { useNavigation } from '@react-navigation/native';
import { BackupRow } from '../../backup/components/BackupRow.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { ClearDataRow } from './ClearDataRow.js';

export function UserDataSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Section title={t('userData')}>
      <RowGroup>
        <BackupRow />
        <ListRow
          leading={<IconTile icon="folder-open" hue="indigo" />}
          title={t('backup:restore.title')}
          subtitle={t('backup:restore.subtitle')}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
      <RowGroup>
        <ClearDataRow />
      </RowGroup>
    </Section>
  );
}
