/** Names the voice of the player's `source`. `credit` is the author of a real recording. */
export function formatVoiceLabel(t, source, credit) {
  if (source === 'speech') {
    return t('audio:phoneVoice');
  }
  return credit ? t('audio:recording', { credit }) : t('audio:syntheticVoice');
}
