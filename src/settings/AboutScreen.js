import { StyleSheet } from 'react-native';
import { Artwork } from '../content/Artwork.js';
import { useCatalog } from '../content/useContent.js';
import { DetailLayout } from '../shared/components/DetailLayout.js';
import { ListRow } from '../shared/components/ListRow.js';
import { Paragraphs } from '../shared/components/Paragraphs.js';
import { RowGroup } from '../shared/components/RowGroup.js';
import { Section } from '../shared/components/Section.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useLinks } from '../shared/links/useLinks.js';

const CREDITS = [
  { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'gugik', url: 'https://www.geoportal.gov.pl' },
  { id: 'forests', url: 'https://www.bdl.lasy.gov.pl' },
  { id: 'wikipedia', url: 'https://www.wikidata.org' },
  { id: 'railways', url: 'https://github.com/MKuranowski/PLRailMap' },
  { id: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { id: 'openMeteo', url: 'https://open-meteo.com/en/licence' },
  { id: 'inter', url: 'https://rsms.me/inter' },
  { id: 'ionicons', url: 'https://ionic.io/ionicons' },
  { id: 'software', url: 'https://github.com/expo/expo' },
];

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const { openLink } = useLinks();
  const { meta } = useCatalog();
  return (
    <DetailLayout
      hero={<Artwork name="inclined-plane" style={StyleSheet.absoluteFill} />}
      eyebrow={t('about.edition', { version: meta.version })}
      title={t('about.title')}
    >
      <Paragraphs text={t('about.introduction')} />
      <Section title={t('about.privacyTitle')}>
        <Paragraphs text={t('about.privacy')} />
      </Section>
      <Section title={t('about.subtitle')}>
        <RowGroup>
          {CREDITS.map(({ id, url }) => (
            <ListRow
              key={id}
              role="link"
              title={t(`credits.${id}.name`)}
              subtitle={t(`credits.${id}.use`)}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </Section>
    </DetailLayout>
  );
}
