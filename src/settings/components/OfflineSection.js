import { TilePackCard } from '../../map/components/TilePackCard.js';
import { MediaPackCard } from '../../media/pack/MediaPackCard.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { ContentUpdateRow } from './ContentUpdateRow.js';
import { ForecastRow } from './ForecastRow.js';
import { OfflineSummary } from './OfflineSummary.js';
import { WifiOnlyRow } from './WifiOnlyRow.js';

export function OfflineSection() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('offline.title')}>
      <OfflineSummary />
      <MediaPackCard />
      <TilePackCard />
      <RowGroup>
        <WifiOnlyRow />
        <ContentUpdateRow />
        <ForecastRow />
      </RowGroup>
    </Section>
  );
}
