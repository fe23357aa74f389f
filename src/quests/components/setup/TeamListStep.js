import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/Button.js';
import { Card } from '../../../shared/components/Card.js';
import { CardList } from '../../../shared/components/CardList.js';
import { Icon } from '../../../shared/components/Icon.js';
import { IconButton } from '../../../shared/components/IconButton.js';
import { ListRow } from '../../../shared/components/ListRow.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { SetupPage } from './SetupPage.js';

function TeamRow({ team, openAttempt, isSelected, onSelect, onEdit }) {
  const { t } = useTranslation('quests');
  const styles = useStyles();
  const details = [
    t('team.playerCount', { count: team.players }),
    openAttempt && t('team.pausedAt', { number: openAttempt.current_stop + 1 }),
  ];
  return (
    <Card isFlush style={[styles.row, isSelected && styles.selectedRow]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accentText' : 'outline'}
          />
        }
        title={team.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={null}
        onPress={onSelect}
        style={styles.choice}
      />
      <IconButton
        icon="create-outline"
        color="muted"
        label={t('team.editNamed', { team: team.name })}
        onPress={onEdit}
      />
    </Card>
  );
}

/** A team that has one of `openAttempts`, the quest's unfinished attempts, resumes it. */
export function TeamListStep({ teams, openAttempts, setup }) {
  const { t } = useTranslation('quests');
  const styles = useStyles();
  const navigation = useNavigation();
  const findOpenAttempt = (team) => openAttempts.find(({ team_id }) => team_id === team.id);
  const attemptToResume = findOpenAttempt(setup.team);

  const footer = attemptToResume ? (
    <Button
      icon="play"
      label={t('resume')}
      onPress={() => navigation.popTo('QuestPlay', { attemptId: attemptToResume.id })}
    />
  ) : (
    <Button label={t('setup.next')} onPress={setup.goToNextStep} />
  );

  return (
    <SetupPage
      title={t('team.choose')}
      progress={setup.progress}
      footer={footer}
      isScrollable={false}
    >
      <CardList
        items={teams}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <Button variant="secondary" icon="add" label={t('team.new')} onPress={setup.addTeam} />
        }
        renderCard={(team) => (
          <TeamRow
            team={team}
            openAttempt={findOpenAttempt(team)}
            isSelected={team.id === setup.team.id}
            onSelect={() => setup.selectTeam(team.id)}
            onEdit={() => setup.setDraft(team)}
          />
        )}
      />
    </SetupPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderWidth: 2 },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  choice: { flex: 1, paddingLeft: spacing.gap, paddingRight: 0 },
}));
