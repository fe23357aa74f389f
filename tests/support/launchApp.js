import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../../src/app/App.js';
import { useRuntime } from '../../src/shared/runtime/useRuntime.js';

configure({ asyncUtilTimeout: 15_000 });

function RuntimeProbe({ onRuntime }) {
  const runtime = useRuntime();
  useEffect(() => onRuntime(runtime), [onRuntime, runtime]);
  return null;
}

/** Mounts the whole app, and resolves with its runtime once the content has opened or failed. */
export async function launchApp(services) {
  // SQLite and HTTP update the app at any time, as on a phone, and not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const onRuntime = jest.fn();
  render(
    <App services={services}>
      <RuntimeProbe onRuntime={onRuntime} />
    </App>,
  );
  await waitFor(() =>
    expect(onRuntime.mock.lastCall?.[0].content.store.getState().status).toMatch(/ready|failed/),
  );
  return onRuntime.mock.lastCall[0];
}

/** Ends the app without a background event, as a kill does, and launches it again. */
export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

/** Waits for an enabled control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** `name` is the tab's route name in any language: 'Home', 'Map', 'Trails', 'Cruises', 'Quests'. */
export async function openTab(name) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function openSettings() {
  await openTab('Home');
  await pressControl('Settings');
}

export async function typeIntoField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until no element with this text is shown. */
export function expectTextToDisappear(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
