import { useTranslation } from 'react-i18next';
import { IconButton } from '../../shared/components/IconButton.js';
import { useNarration } from './useNarrationPlayer.js';

/** Starts, pauses or resumes `narration`. Other props go to `IconButton`. */
export function PlayPauseButton({ narration, playIcon = 'play', ...iconButtonProps }) {
  const { t } = useTranslation('audio');
  const { isPlaying, togglePlayback } = useNarration(narration);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : playIcon}
      label={t(isPlaying ? 'pause' : 'play')}
      onPress={togglePlayback}
      {...iconButtonProps}
    />
  );
}
