import { IconButton } from '../../shared/components/IconButton.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useMediaUri } from '../pack/useMediaPack.js';
import { useNarration } from './useNarrationPlayer.js';

/** Starts, pauses or resumes `narration`. Other props go to `IconButton`. */
export function PlayPauseButton({ narration, playIcon = 'play', ...iconButtonProps }) {
  const { t } = useTranslation('audio');
  const { isActive, isPlaying, togglePlayback } = useNarration(narration);
  const hasFile = useMediaUri(narration?.audioKey) !== null;
  const playLabel = t(hasFile || isActive ? 'play' : 'readAloud');
  return (
    <IconButton
      icon={isPlaying ? 'pause' : playIcon}
      label={isPlaying ? t('pause') : playLabel}
      onPress={togglePlayback}
      {...iconButtonProps}
    />
  );
}
