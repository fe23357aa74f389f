import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon.js';
import { RowGroup } from '../../../shared/components/RowGroup.js';
import { Section } from '../../../shared/components/Section.js';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { formatCorrectAnswer, getOutcome } from '../../utils/answerReview.js';

function ReviewRow({ stop, answer }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const correctAnswer = formatCorrectAnswer(stop, localize);
  const color = answer.correct ? 'success' : 'danger';
  const outcome = t(`review.${getOutcome(stop, answer)}`);
  return (
    <View accessible style={styles.row}>
      <Icon name={answer.correct ? 'checkmark-circle' : 'close-circle'} color={color} />
      <View style={styles.text}>
        <Text variant="strong">{localize(stop, 'question') ?? localize(stop, 'title')}</Text>
        {correctAnswer !== null && <Text>{t('outcome.answer', { answer: correctAnswer })}</Text>}
        <Text variant="caption" color="muted">
          {localize(stop, 'lesson')}
        </Text>
        <Text variant="label" color={color}>
          {`${outcome} · ${t('pointsShort', { points: answer.points })}`}
        </Text>
      </View>
    </View>
  );
}

export function AnswerReview({ attempt }) {
  const { t } = useTranslation('quests');
  return (
    <Section title={t('review.title')}>
      <RowGroup>
        {attempt.answers.map((answer, index) => (
          <ReviewRow key={answer.stop_id} stop={attempt.quest.stops[index]} answer={answer} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, padding: 14 },
  text: { flex: 1, gap: spacing.xs },
});
