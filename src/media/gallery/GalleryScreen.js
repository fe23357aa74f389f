import { StatusBar } from 'expo-status-bar';
import { useRecord } from '../../content/useContent.js';
import { QueryScreen } from '../../shared/components/QueryScreen.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { THEMES } from '../../shared/theme/tokens.js';
import { ThemeContext } from '../../shared/theme/useTheme.js';
import { PictureViewer } from './PictureViewer.js';
import { usePictures } from './usePictures.js';

function PoiGallery({ poi, pictureKey }) {
  const { localize } = useLocale();
  const { pictures, listKey, reportFailure } = usePictures(poi);
  const pictureIndex = pictures.findIndex(({ key }) => key === pictureKey);
  return (
    <PictureViewer
      key={listKey}
      title={localize(poi, 'title')}
      pictures={pictures}
      artwork={poi.artwork}
      initialIndex={Math.max(pictureIndex, 0)}
      onFailure={reportFailure}
    />
  );
}

/** Takes `{ poiId, pictureKey }`. It is dark in both themes, so that the picture stands out. */
export function GalleryScreen({ route }) {
  const { poiId, pictureKey } = route.params;
  const poiQuery = useRecord('pois', poiId);
  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      {poiQuery.data ? (
        <PoiGallery poi={poiQuery.data} pictureKey={pictureKey} />
      ) : (
        <QueryScreen query={poiQuery} />
      )}
    </ThemeContext>
  );
}
