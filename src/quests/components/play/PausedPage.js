import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button.js';
import { Card } from '../../../shared/components/Card.js';
import { useConfirmation } from '../../../shared/components/ConfirmationProvider.js';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useRuntime } from '../../../shared/runtime/useRuntime.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { Medallion } from '../Medallion.js';
import { PlayPage } from './PlayPage.js';

/** Replaces the task, so that nobody works on it while the clock is stopped, but keeps the hint. */
export function PausedPage({ attempt }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const { questSession } = useRuntime();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const abandonMutation = useMutation({
    mutationFn: () => questSession.abandon(),
    onSuccess: () => navigation.goBack(),
  });
  const stop = attempt.quest.stops[attempt.current_stop];
  const stopNumber = t('stopOfCount', {
    number: attempt.current_stop + 1,
    total: attempt.stop_count,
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

  const footer = (
    <>
      <Button variant="plain" label={t('paused.abandon')} onPress={confirmAbandon} />
      <Button icon="play" label={t('resume')} onPress={() => questSession.resume()} />
    </>
  );

  return (
    <PlayPage footer={footer}>
      <View style={styles.summary}>
        <Medallion name={attempt.quest.guide_artwork} size={120} />
        <Text role="heading" variant="title" style={styles.centered}>
          {t('paused.title')}
        </Text>
        <Text color="muted" style={styles.centered}>
          {t('paused.message')}
        </Text>
      </View>
      <Card style={styles.hint}>
        <Text variant="label" color="accentText">
          {`${stopNumber} · ${attempt.team_name}`}
        </Text>
        <Text>{localize(stop, 'hint')}</Text>
      </Card>
    </PlayPage>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  centered: { textAlign: 'center' },
  hint: { gap: 2, paddingVertical: spacing.gap },
});
