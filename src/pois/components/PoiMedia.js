import { useNavigation } from '@react-navigation/native';
import { AudioCard } from '../../media/audio/AudioCard.js';
import { createPoiNarration } from '../../media/audio/poiNarration.js';
import { GalleryHero } from '../../media/gallery/GalleryHero.js';
import { PictureStrip } from '../../media/gallery/PictureStrip.js';
import { usePictures } from '../../media/gallery/usePictures.js';
import { DownloadMediaButton } from '../../media/pack/DownloadMediaButton.js';
import { useMediaUri } from '../../media/pack/useMediaPack.js';
import { Section } from '../../shared/components/Section.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

function useOpenPicture(poi) {
  const navigation = useNavigation();
  return (picture) => navigation.navigate('Gallery', { poiId: poi.id, pictureKey: picture.key });
}

export function PoiHero({ poi }) {
  const { pictures, listKey, reportFailure } = usePictures(poi);
  const openPicture = useOpenPicture(poi);
  return (
    <GalleryHero
      key={listKey}
      pictures={pictures}
      artwork={poi.artwork}
      onOpen={openPicture}
      onFailure={reportFailure}
    />
  );
}

/** The poi's audio guide, and the offer of the media pack while one of its files is missing. */
export function PoiAudio({ poi }) {
  const { language } = useLocale();
  const narration = createPoiNarration(poi, language);
  const hasAudioFile = useMediaUri(narration.audioKey) !== null;
  const hasAllPictures = usePictures(poi).isComplete;
  return (
    <>
      <AudioCard narration={narration} />
      {!(hasAudioFile && hasAllPictures) && <DownloadMediaButton />}
    </>
  );
}

export function PoiPictures({ poi }) {
  const { t } = useTranslation('gallery');
  const { pictures } = usePictures(poi);
  const openPicture = useOpenPicture(poi);
  if (pictures.length < 2) {
    return null;
  }
  return (
    <Section title={t('title')}>
      <PictureStrip pictures={pictures} artwork={poi.artwork} onOpen={openPicture} />
    </Section>
  );
}
