import { findKey } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { create } from 'zustand';
import { useServices } from '../../src/shared/runtime/useRuntime.js';
import { ChoiceRow } from './ChoiceRow.js';
import { useHostSettings } from './useHostSettings.js';

const FAULTS_BY_CHOICE = {
  none: [],
  slow: [{ type: 'delay', delayMs: 500 }],
  'drop twice': [{ type: 'drop', pathPrefix: '/media/', skipCount: 1, count: 2 }],
  drop: [{ type: 'drop' }],
  hang: [{ type: 'hang' }],
  corrupt: [{ type: 'corrupt' }],
  'ignore Range': [{ type: 'ignoreRange' }],
  refuse: [{ type: 'refuse' }],
  'login page': [{ type: 'html' }],
  'slow forecast': [{ type: 'delay', pathPrefix: '/v1/', delayMs: 5000 }],
  'forecast 429': [{ type: 'refuse', pathPrefix: '/v1/', status: 429, retryAfterSeconds: 60 }],
};

const LOW_FREE_BYTES = 1_000_000;

// The panel's content unmounts when it closes, while the fake file system keeps its state.
const useStorageChoice = create(() => ({ choice: 'normal' }));

/** Faults of the local host, which serves content, media and the forecast, and of the fake disk. */
export function DownloadControls() {
  const { fileSystem } = useServices();
  const { faults, putSetting } = useHostSettings();
  const storageChoice = useStorageChoice((state) => state.choice);

  function changeStorage(choice) {
    fileSystem.setFreeBytes(choice === 'low' ? LOW_FREE_BYTES : undefined);
    useStorageChoice.setState({ choice });
  }

  return (
    <>
      <ChoiceRow
        title="Server fault"
        choices={Object.keys(FAULTS_BY_CHOICE)}
        value={findKey(FAULTS_BY_CHOICE, (candidate) => isEqual(candidate, faults))}
        onChange={(choice) => putSetting('/faults', FAULTS_BY_CHOICE[choice])}
      />
      {fileSystem.setFreeBytes && (
        <ChoiceRow
          title="Free storage"
          choices={['normal', 'low']}
          value={storageChoice}
          onChange={changeStorage}
        />
      )}
    </>
  );
}
