import { round } from 'es-toolkit/math/round';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../shared/components/ProgressBar.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { summarizeProgress } from '../utils/routeProgress.js';

function Figure({ value, label, alignItems }) {
  return (
    <View accessible style={[styles.figure, { alignItems }]}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** Distance done and left. Before the first position, the whole route is left. */
export function ProgressSummary({ route }) {
  const { t } = useTranslation('routeTracking');
  const { formatDistance } = useLocale();

  function formatLength(km) {
    const distance = formatDistance((route.isSchematic ? round(km, 1) : km) * 1000);
    return route.isSchematic && km >= 0.05 ? t('approximately', { distance }) : distance;
  }

  const { done, left, percent } = useRouteTracking(({ tracker }) => {
    const { doneKm, leftKm, fraction } = summarizeProgress(route, tracker.progress);
    return {
      done: formatLength(doneKm),
      left: formatLength(leftKm),
      percent: Math.floor(fraction * 100),
    };
  });

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Figure value={done} label={t('progress.done')} alignItems="flex-start" />
        <Text variant="label" color="accentText">
          {t('progress.percent', { percent })}
        </Text>
        <Figure value={left} label={t('progress.left')} alignItems="flex-end" />
      </View>
      <ProgressBar progress={percent / 100} label={t('progress.label')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figure: { flex: 1 },
});
