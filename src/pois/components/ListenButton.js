import { useRecord } from '../../content/useContent.js';
import { PlayPauseButton } from '../../media/audio/PlayPauseButton.js';
import { createPoiNarration } from '../../media/audio/poiNarration.js';
import { useLocale } from '../../shared/i18n/useLocale.js';

/** Plays or pauses a poi's audio guide. Other props go to `IconButton`. */
export function ListenButton({ poiId, ...iconButtonProps }) {
  const { language } = useLocale();
  const poi = useRecord('pois', poiId).data;
  return (
    <PlayPauseButton
      narration={poi && createPoiNarration(poi, language)}
      playIcon="headset-outline"
      disabled={!poi}
      {...iconButtonProps}
    />
  );
}
