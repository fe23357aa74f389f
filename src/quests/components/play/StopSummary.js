import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../../shared/components/FontScaleLimit.js';
import { Text } from '../../../shared/components/Text.js';
import { useIsNarrowLayout } from '../../../shared/components/useIsNarrowLayout.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { StopDirection } from './StopDirection.js';

/** The current stop's number, title and hint, beside the way to it. */
export function StopSummary({ attempt }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const { current_stop: stopIndex, stop_count: total } = attempt;
  const stop = attempt.quest.stops[stopIndex];
  const isNarrow = useIsNarrowLayout();
  const hint = (
    <Text variant="caption" style={styles.hint}>
      {localize(stop, 'hint')}
    </Text>
  );
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {`${t('stopOfCount', { number: stopIndex + 1, total })} · ${attempt.team_name}`}
      </Text>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {localize(stop, 'title')}
          </Text>
          {!isNarrow && hint}
        </View>
        <FontScaleLimit>
          <StopDirection stop={stop} />
        </FontScaleLimit>
      </View>
      {isNarrow && hint}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { fontSize: 14, lineHeight: 20 },
  summary: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1, gap: 1 },
});
