import { create } from 'zustand';
import { showToast } from '../../src/shared/components/ToastHost.js';
import { useServices } from '../../src/shared/runtime/useRuntime.js';
import { ChoiceRow } from './ChoiceRow.js';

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

// The panel's content unmounts when it closes, while the server and the fake keep their state.
const useChoices = create(() => ({ fault: 'none', storage: 'ample' }));

/** Faults of the local host, which serves content, media and the forecast, and of the fake disk. */
export function DownloadControls() {
  const { config, fileSystem } = useServices();
  const { fault, storage } = useChoices();

  async function changeFault(choice) {
    try {
      await fetch(`${config.contentHostUrl}/faults`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(FAULTS_BY_CHOICE[choice]),
      });
      useChoices.setState({ fault: choice });
    } catch {
      showToast({ message: `No server at ${config.contentHostUrl}.`, tone: 'danger' });
    }
  }

  function changeStorage(choice) {
    fileSystem.setFreeBytes(choice === 'low' ? LOW_FREE_BYTES : undefined);
    useChoices.setState({ storage: choice });
  }

  return (
    <>
      <ChoiceRow
        title="Server fault"
        choices={Object.keys(FAULTS_BY_CHOICE)}
        value={fault}
        onChange={changeFault}
      />
      {fileSystem.setFreeBytes && (
        <ChoiceRow
          title="Free storage"
          choices={['ample', 'low']}
          value={storage}
          onChange={changeStorage}
        />
      )}
    </>
  );
}
