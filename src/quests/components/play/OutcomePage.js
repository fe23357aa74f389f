import { View } from 'react-native';
import { Card } from '../../../shared/components/Card.js';
import { GuardedButton } from '../../../shared/components/GuardedButton.js';
import { Icon } from '../../../shared/components/Icon.js';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { formatCorrectAnswer, getOutcome } from '../../utils/answerReview.js';
import { Confetti } from '../Confetti.js';
import { GuideSpeech } from '../GuideSpeech.js';
import { PopIn } from '../PopIn.js';
import { PlayPage } from './PlayPage.js';

const OUTCOME_ICONS = {
  correct: 'checkmark',
  secondTry: 'checkmark',
  arrived: 'flag',
  arrivedManually: 'flag',
  missed: 'bulb',
};

/** What a stop's final `answer` earned, the right answer, and the stop's "now you know". */
export function OutcomePage({ attempt, stop, answer, onContinue }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const styles = useStyles();
  const outcome = getOutcome(stop, answer);
  const title = t(`outcome.${outcome}`);
  const reward = answer.correct ? t('outcome.points', { count: answer.points }) : t('outcome.none');
  const correctAnswer = formatCorrectAnswer(stop, localize);
  const nextLabel = t(attempt.state === 'finished' ? 'play.seeResults' : 'play.nextStop');
  useAnnouncement(`${title} ${reward}`);

  return (
    <PlayPage footer={<GuardedButton label={nextLabel} onPress={onContinue} />}>
      <View style={styles.summary}>
        <View style={styles.emblem}>
          {answer.correct && <Confetti radius={140} />}
          <PopIn style={[styles.disc, !answer.correct && styles.missedDisc]}>
            <Icon name={OUTCOME_ICONS[outcome]} size={48} color="onFill" />
          </PopIn>
        </View>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text
          variant="heading"
          color={answer.correct ? 'warning' : 'muted'}
          style={styles.centered}
        >
          {reward}
        </Text>
      </View>
      {correctAnswer !== null && (
        <Card style={styles.answerCard}>
          <Text variant="caption" color="muted">
            {localize(stop, 'question')}
          </Text>
          <Text variant="strong" color="success">
            {t('outcome.answer', { answer: correctAnswer })}
          </Text>
        </Card>
      )}
      <GuideSpeech
        quest={attempt.quest}
        label={t('outcome.lesson')}
        text={localize(stop, 'lesson')}
      />
    </PlayPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  emblem: { marginVertical: spacing.sm },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 10,
    borderColor: colors.successSurface,
    backgroundColor: colors.successFill,
  },
  missedDisc: { borderColor: colors.accentSurface, backgroundColor: colors.accent },
  centered: { textAlign: 'center' },
  answerCard: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.gap },
}));
