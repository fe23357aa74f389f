import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLocationStatus } from '../../shared/location/useLocation.js';

const NEW_TEAM = { name: '', players: 4 };
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * The state of the setup wizard. `draft` is the team in the form, or null while the list shows.
 * Every kind of back action closes the form or returns one step before it leaves the screen.
 */
export function useTeamSetup(teams) {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const locationStatus = useLocationStatus();
  const [steps] = useState(
    locationStatus === 'undetermined' ? ['team', 'location', 'briefing'] : ['team', 'briefing'],
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [selectedTeamId, selectTeam] = useState(null);
  const [editedDraft, setDraft] = useState(null);

  const hasTeams = teams.length > 0;
  const draft = hasTeams ? editedDraft : (editedDraft ?? NEW_TEAM);
  const storedTeam = teams.find(({ id }) => id === draft?.id) ?? NEW_TEAM;
  const hasUnsavedName = draft !== null && draft.name.trim() !== storedTeam.name;

  function confirmDiscard() {
    return requestConfirmation({
      title: t('team.discardTitle'),
      confirmLabel: t('team.discard'),
      cancelLabel: t('team.keepEditing'),
      isDestructive: true,
    });
  }

  async function closeForm(leaveAction) {
    if (hasUnsavedName && !(await confirmDiscard())) {
      return;
    }
    if (hasTeams) {
      setDraft(null);
    } else {
      navigation.dispatch(leaveAction);
    }
  }

  usePreventRemove(stepIndex > 0 || editedDraft !== null, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else {
      closeForm(action);
    }
  });

  return {
    step: steps[stepIndex],
    progress: { stepIndex, stepCount: steps.length },
    team: teams.find(({ id }) => id === selectedTeamId) ?? teams[0],
    draft,
    setDraft,
    selectTeam,
    addTeam: () => setDraft(NEW_TEAM),
    goToNextStep: () => setStepIndex(stepIndex + 1),
  };
}
