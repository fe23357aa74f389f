import { Button } from '../../src/shared/components/Button.js';
import { useRuntime } from '../../src/shared/runtime/useRuntime.js';
import { WEATHER_SCENARIOS } from '../server/weatherScenarios.js';
import { ChoiceRow } from './ChoiceRow.js';
import { useHostSettings } from './useHostSettings.js';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

export function WeatherControls() {
  const { weather, userDatabase, queryClient } = useRuntime();
  const { weatherScenario, putSetting } = useHostSettings();

  async function changeScenario(name) {
    await putSetting(`/weather/${encodeURIComponent(name)}`);
    await weather.refresh();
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
        value={weatherScenario}
        onChange={changeScenario}
      />
      <Button variant="secondary" label="Make the forecast 3 h older" onPress={backdateCache} />
    </>
  );
}
