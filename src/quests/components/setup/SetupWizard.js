import { useTeamSetup } from '../../hooks/useTeamSetup.js';
import { BriefingStep } from './BriefingStep.js';
import { LocationStep } from './LocationStep.js';
import { TeamFormStep } from './TeamFormStep.js';
import { TeamListStep } from './TeamListStep.js';

export function SetupWizard({ quest, teams, openAttempts }) {
  const setup = useTeamSetup(teams);
  if (setup.draft) {
    return <TeamFormStep quest={quest} teams={teams} setup={setup} />;
  }
  if (setup.step === 'location') {
    return <LocationStep setup={setup} />;
  }
  if (setup.step === 'briefing') {
    return <BriefingStep quest={quest} setup={setup} />;
  }
  return <TeamListStep teams={teams} openAttempts={openAttempts} setup={setup} />;
}
