import { useState } from 'react';
import { Button } from '../../../shared/components/Button.js';
import { useConfirmation } from '../../../shared/components/ConfirmationProvider.js';
import { GuardedButton } from '../../../shared/components/GuardedButton.js';
import { TextField } from '../../../shared/components/TextField.js';
import { getSaveErrorKey } from '../../../shared/database/database.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useDeleteTeam, useSaveTeam } from '../../hooks/useTeams.js';
import { findTeamNameError, MAX_TEAM_NAME_LENGTH } from '../../utils/teamRules.js';
import { GuideSpeech } from '../GuideSpeech.js';
import { PlayerCountField } from './PlayerCountField.js';
import { SetupPage } from './SetupPage.js';

function DeleteTeamButton({ team, onDeleted }) {
  const { t } = useTranslation('quests');
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDeleteTeam();

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('team.deleteTitle', { team: team.name }),
      message: t('team.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(team.id, { onSuccess: onDeleted });
    }
  }

  return (
    <Button
      variant="plainDanger"
      icon="trash-outline"
      label={t('team.delete')}
      onPress={confirmDelete}
    />
  );
}

/** Creates the team in `setup.draft` and moves on, or edits it if it has an id. */
export function TeamFormStep({ quest, teams, setup }) {
  const { t } = useTranslation('quests');
  const { draft, setDraft } = setup;
  const saveMutation = useSaveTeam();
  const [nameError, setNameError] = useState(null);
  const isNew = !draft.id;

  function changeName(name) {
    setNameError(null);
    setDraft({ ...draft, name });
  }

  function handleSaved(teamId) {
    setDraft(null);
    setup.selectTeam(teamId);
    if (isNew) {
      setup.goToNextStep();
    }
  }

  function submitTeam() {
    const otherTeams = teams.filter(({ id }) => id !== draft.id);
    const error = findTeamNameError(draft.name, otherTeams);
    setNameError(error);
    if (!error) {
      saveMutation.mutate(draft, { onSuccess: handleSaved });
    }
  }

  function getErrorMessage() {
    if (nameError) {
      return t(`team.nameError.${nameError}`, { maximum: MAX_TEAM_NAME_LENGTH });
    }
    return saveMutation.isError ? t(getSaveErrorKey(saveMutation.error)) : null;
  }

  const footer = (
    <GuardedButton
      label={t(isNew ? 'team.create' : 'common:save')}
      isBusy={saveMutation.isPending}
      onPress={submitTeam}
    />
  );

  return (
    <SetupPage
      title={t(isNew ? 'team.new' : 'team.edit')}
      progress={setup.progress}
      footer={footer}
    >
      <TextField
        label={t('team.name')}
        placeholder={t('team.namePlaceholder')}
        error={getErrorMessage()}
        value={draft.name}
        onChangeText={changeName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PlayerCountField
        value={draft.players}
        onChange={(players) => setDraft({ ...draft, players })}
      />
      {isNew ? (
        <GuideSpeech quest={quest} text={t('team.invitation')} />
      ) : (
        <DeleteTeamButton
          team={teams.find(({ id }) => id === draft.id) ?? draft}
          onDeleted={() => setDraft(null)}
        />
      )}
    </SetupPage>
  );
}
