import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { MIN_TOUCH_SIZE, spacing } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { formatStopwatchTime } from '../../shared/utils/time.js';
import { useNarrationPlayer } from './useNarrationPlayer.js';

const STEP_SECONDS = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The current narration's position and times. It renders on every tick. */
export function SeekBar() {
  const { t } = useTranslation('audio');
  const { colors } = useTheme();
  const { narrationPlayer } = useRuntime();
  const positionSeconds = useNarrationPlayer((state) => state.positionSeconds);
  const durationSeconds = useNarrationPlayer((state) => state.durationSeconds);
  const isEstimate = useNarrationPlayer((state) => state.source === 'speech');
  // While dragging, the slider keeps its start value, so that ticks do not move the thumb.
  const [drag, setDrag] = useState(null);
  const position = formatStopwatchTime(drag?.seconds ?? positionSeconds);
  const duration = formatStopwatchTime(durationSeconds);

  function handleDragEnd(seconds) {
    narrationPlayer.seek(seconds);
    setDrag(null);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    narrationPlayer.seek(positionSeconds + direction * STEP_SECONDS);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationSeconds)}
      aria-valuenow={Math.floor(positionSeconds)}
      aria-valuetext={t('positionValue', { position, duration })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <View style={styles.times}>
        <Text variant="caption" color="muted" style={styles.time}>
          {position}
        </Text>
        <Text variant="caption" color="muted" style={styles.time}>
          {isEstimate ? `~${duration}` : duration}
        </Text>
      </View>
      <View aria-hidden style={styles.sliderFrame}>
        <Slider
          testID="seek-slider"
          tapToSeek
          value={drag?.startSeconds ?? positionSeconds}
          maximumValue={Math.max(durationSeconds, 1)}
          thumbSize={16}
          thumbTintColor={colors.accentText}
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.outline}
          onSlidingStart={(seconds) => setDrag({ startSeconds: positionSeconds, seconds })}
          onValueChange={(seconds) => setDrag((current) => current && { ...current, seconds })}
          onSlidingComplete={handleDragEnd}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

// The slider's full touch height overlaps the title above it and the times below it.
const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, paddingTop: MIN_TOUCH_SIZE - 10 },
  sliderFrame: { position: 'absolute', top: 0, left: 0, right: 0 },
  slider: { height: MIN_TOUCH_SIZE },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
});
