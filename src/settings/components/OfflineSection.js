import { useTranslation } from 'react-i18next';
import { MediaPackCard } from '../../media/pack/MediaPackCard.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { ContentUpdateRow } from './ContentUpdateRow.js';
import { WifiOnlyRow } from './WifiOnlyRow.js';

export function OfflineSection() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('offline.title')}>
      <MediaPackCard />
      <RowGroup>
        <WifiOnlyRow />
        <ContentUpdateRow />
      </RowGroup>
    </Section>
  );
}
