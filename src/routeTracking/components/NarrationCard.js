import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PlayPauseButton } from '../../media/audio/PlayPauseButton.js';
import { useNarration } from '../../media/audio/useNarrationPlayer.js';
import { formatVoiceLabel } from '../../media/audio/voiceLabel.js';
import { Card } from '../../shared/components/Card.js';
import { ExpandableText } from '../../shared/components/ExpandableText.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Text } from '../../shared/components/Text.js';
import { TextLink } from '../../shared/components/TextLink.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { createCueNarration } from '../utils/cueNarration.js';

const COLLAPSED_LINE_COUNT = 3;

function CueText({ cue }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const text = localize(cue.record, cue.poi ? 'description' : 'text');
  return (
    <ExpandableText text={text} lineCount={COLLAPSED_LINE_COUNT}>
      {cue.poi && (
        <TextLink
          label={t('narration.openPlace')}
          onPress={() => navigation.navigate('Poi', { id: cue.id })}
        />
      )}
    </ExpandableText>
  );
}

/** The latest narration with its text. It stays after the voice ends, to be read or replayed. */
export function NarrationCard({ cue }) {
  const { t } = useTranslation('routeTracking');
  const { language } = useLocale();
  const { narrationPlayer } = useRuntime();
  const narration = createCueNarration(cue, language);
  const { isActive, isPlaying, source } = useNarration(narration);
  const hasQueue = useRouteTracking((state) => state.queuedIds.length > 0);
  const silentLabel = t(isActive ? 'audio:paused' : 'narration.latest');
  return (
    <Card testID="narration-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {narration.title}
          </Text>
          <Text variant="caption" color={isPlaying ? 'accentText' : 'muted'}>
            {isPlaying ? formatVoiceLabel(t, source, narration.credit) : silentLabel}
          </Text>
        </View>
        <PlayPauseButton narration={narration} variant="primary" />
        {isActive && (
          <IconButton
            variant="secondary"
            icon={hasQueue ? 'play-skip-forward' : 'stop'}
            label={t(hasQueue ? 'narration.skip' : 'narration.stop')}
            onPress={narrationPlayer.stop}
          />
        )}
      </View>
      <CueText cue={cue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, paddingBottom: 0, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
