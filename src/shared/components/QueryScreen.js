import { QueryState } from './QueryState.js';
import { Screen } from './Screen.js';
import { BackHeader } from './ScreenHeader.js';

/** A whole pushed screen for a record that is loading, failed to load, or was removed. */
export function QueryScreen({ query, title }) {
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryState query={query} />
    </Screen>
  );
}
