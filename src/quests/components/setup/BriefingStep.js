import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { GuardedButton } from '../../../shared/components/GuardedButton.js';
import { ListRow } from '../../../shared/components/ListRow.js';
import { RowGroup } from '../../../shared/components/RowGroup.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useLocationWatch } from '../../../shared/location/useLocation.js';
import { useRuntime } from '../../../shared/runtime/useRuntime.js';
import { GuideSpeech } from '../GuideSpeech.js';
import { LocationNotice } from '../LocationNotice.js';
import { SetupPage } from './SetupPage.js';

const RULE_ICONS = { tries: 'star', bonus: 'time', pause: 'pause-circle' };

/** The whole introduction, with its safety rule, and how the game is scored. */
export function BriefingStep({ quest, setup }) {
  const { t } = useTranslation('quests');
  const { localize, formatDuration } = useLocale();
  const { questSession } = useRuntime();
  const navigation = useNavigation();
  const startMutation = useMutation({
    mutationFn: () => questSession.addAttempt({ quest, teamId: setup.team.id }),
    onSuccess: (attemptId) => navigation.popTo('QuestPlay', { attemptId }),
  });
  // The first fix can take many seconds, which reading the briefing covers.
  useLocationWatch();

  const footer = (
    <GuardedButton
      icon="play"
      label={t('briefing.start')}
      isBusy={startMutation.isPending || startMutation.isSuccess}
      onPress={() => startMutation.mutate()}
    />
  );

  return (
    <SetupPage
      title={t('briefing.title', { team: setup.team.name })}
      progress={setup.progress}
      footer={footer}
    >
      <GuideSpeech quest={quest} text={localize(quest, 'intro')} />
      <LocationNotice />
      <RowGroup>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow
            key={rule}
            icon={icon}
            title={t(`briefing.${rule}Title`)}
            subtitle={t(`briefing.${rule}`, { duration: formatDuration(quest.est_minutes) })}
          />
        ))}
      </RowGroup>
    </SetupPage>
  );
}
