import { View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useMediaUri } from '../pack/useMediaPack.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { RateButton } from './RateButton.js';
import { SeekBar } from './SeekBar.js';
import { estimateSpeechSeconds } from './sentences.js';
import { useNarration } from './useNarrationPlayer.js';
import { formatVoiceLabel } from './voiceLabel.js';

/** Names the voice that is heard, and offers the other one. */
function VoiceRow({ narration, source }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const { narrationPlayer } = useRuntime();
  const isSpeech = source === 'speech';
  const switchVoice = isSpeech ? narrationPlayer.play : narrationPlayer.readAloud;
  const switchLabel = t(isSpeech ? 'playRecording' : 'readAloud');
  return (
    <View style={styles.voiceRow}>
      <Text variant="caption" color="muted" style={styles.voice}>
        {formatVoiceLabel(t, source, narration.credit)}
      </Text>
      <Touchable
        aria-label={switchLabel}
        onPress={() => switchVoice(narration)}
        style={styles.voiceButton}
      >
        <Icon
          name={isSpeech ? 'headset-outline' : 'volume-high-outline'}
          size={17}
          color="accentText"
        />
        <Text variant="label" color="accentText">
          {switchLabel}
        </Text>
      </Touchable>
    </View>
  );
}

function DurationCaption({ text, hasFile }) {
  const { t } = useTranslation('audio');
  const { formatDuration } = useLocale();
  const minutes = Math.max(1, Math.round(estimateSpeechSeconds(text) / 60));
  const estimate = t('estimate', { duration: formatDuration(minutes) });
  return (
    <Text variant="caption" color="muted">
      {hasFile ? estimate : `${estimate} · ${t('phoneVoice')}`}
    </Text>
  );
}

/** The player of one narration. */
export function AudioCard({ narration }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const hasFile = useMediaUri(narration.audioKey) !== null;
  const { isActive, source } = useNarration(narration);
  return (
    <Card isFlush testID="audio-card">
      <View style={styles.controls}>
        <PlayPauseButton narration={narration} variant="primary" size={48} />
        <View style={styles.center}>
          <FontScaleLimit>
            <Text variant="strong">{t(hasFile ? 'title' : 'readAloud')}</Text>
            {isActive ? <SeekBar /> : <DurationCaption text={narration.text} hasFile={hasFile} />}
          </FontScaleLimit>
        </View>
        <RateButton />
      </View>
      {hasFile && <VoiceRow narration={narration} source={source} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    minHeight: 90,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  center: { flex: 1 },
  voiceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  voice: { flexShrink: 1, paddingVertical: spacing.sm },
  voiceButton: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
