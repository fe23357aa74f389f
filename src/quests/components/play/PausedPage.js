import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useQuestRouteKey } from '../../../routeTracking/hooks/useRouteQuest.js';
import { Button } from '../../../shared/components/Button.js';
import { Card } from '../../../shared/components/Card.js';
import { useConfirmation } from '../../../shared/components/ConfirmationProvider.js';
import { Text } from '../../../shared/components/Text.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../../shared/runtime/useRuntime.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { Medallion } from '../Medallion.js';
import { PlayPage } from './PlayPage.js';
import { StopSummary } from './StopSummary.js';

/** Hides the task while the clock is stopped, but still shows the way to the stop. */
export function PausedPage({ attempt }) {
  const { t } = useTranslation('quests');
  const { questSession } = useRuntime();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const routeKey = useQuestRouteKey(attempt.quest);
  const abandonMutation = useMutation({
    mutationFn: () => questSession.abandon(),
    onSuccess: () => navigation.goBack(),
  });

  async function confirmAbandon() {
    const isConfirmed = await requestConfirmation({
      title: t('paused.abandonTitle'),
      message: t('paused.abandonMessage'),
      confirmLabel: t('paused.abandonConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      abandonMutation.mutate();
    }
  }

  const footer = <Button icon="play" label={t('resume')} onPress={() => questSession.resume()} />;

  return (
    <PlayPage footer={footer}>
      <View style={styles.summary}>
        <Medallion name={attempt.quest.guide_artwork} size={88} />
        <Text role="heading" variant="title" style={styles.centered}>
          {t('paused.title')}
        </Text>
        <Text color="muted" style={styles.centered}>
          {t('paused.message')}
        </Text>
      </View>
      <Card isFlush>
        <StopSummary attempt={attempt} />
      </Card>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('paused.follow')}
        onPress={() => navigation.navigate('RouteTracking', routeKey)}
      />
      <Button variant="plainDanger" label={t('paused.abandon')} onPress={confirmAbandon} />
    </PlayPage>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  centered: { textAlign: 'center' },
});
