import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayPauseButton } from '../../media/audio/PlayPauseButton.js';
import { useNarration } from '../../media/audio/useNarrationPlayer.js';
import { formatVoiceLabel } from '../../media/audio/voiceLabel.js';
import { Card } from '../../shared/components/Card.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Paragraphs } from '../../shared/components/Paragraphs.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { collapseWhitespace } from '../../shared/utils/text.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { createCueNarration } from '../utils/cueNarration.js';

const COLLAPSED_LINE_COUNT = 3;

function TextLink({ label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="label" color="accentText" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function CueText({ cue }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = localize(cue.record, cue.poi ? 'description' : 'text');
  return (
    <View>
      {isExpanded ? (
        <Paragraphs text={text} />
      ) : (
        <Text numberOfLines={COLLAPSED_LINE_COUNT}>{collapseWhitespace(text)}</Text>
      )}
      <View style={styles.links}>
        <TextLink
          label={t(isExpanded ? 'narration.collapse' : 'narration.expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {cue.poi && (
          <TextLink
            label={t('narration.openPlace')}
            onPress={() => navigation.navigate('Poi', { id: cue.id })}
          />
        )}
      </View>
    </View>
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
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  link: { justifyContent: 'center' },
  linkLabel: { fontSize: 15, lineHeight: 20 },
});
