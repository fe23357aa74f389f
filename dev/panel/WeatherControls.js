import { create } from 'zustand';
import { Button } from '../../src/shared/components/Button.js';
import { showToast } from '../../src/shared/components/ToastHost.js';
import { useRuntime } from '../../src/shared/runtime/useRuntime.js';
import { WEATHER_SCENARIOS } from '../server/weatherScenarios.js';
import { ChoiceRow } from './ChoiceRow.js';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

// The panel's content unmounts when it closes, while the server keeps its scenario.
const useChoices = create(() => ({ scenario: 'mixed' }));

export function WeatherControls() {
  const { services, weather, userDatabase, queryClient } = useRuntime();
  const { contentHostUrl } = services.config;
  const { scenario } = useChoices();

  async function changeScenario(name) {
    try {
      await fetch(`${contentHostUrl}/weather/${encodeURIComponent(name)}`, { method: 'PUT' });
      useChoices.setState({ scenario: name });
      await weather.refresh();
    } catch {
      showToast({ message: `No server at ${contentHostUrl}.`, tone: 'danger' });
    }
  }

  async function backdateCache() {
    await userDatabase.execute('UPDATE weather_cache SET fetched_at = fetched_at - ?', [
      THREE_HOURS_MS,
    ]);
    await queryClient.invalidateQueries({ queryKey: ['user', 'weather'] });
  }

  return (
    <>
      <ChoiceRow
        title="Weather"
        choices={Object.keys(WEATHER_SCENARIOS)}
        value={scenario}
        onChange={changeScenario}
      />
      <Button variant="secondary" label="Make the forecast 3 h older" onPress={backdateCache} />
    </>
  );
}
