import { findKey } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/shared/components/Button.js';
import { Dialog } from '../../src/shared/components/Dialog.js';
import { Icon } from '../../src/shared/components/Icon.js';
import { useRuntime, useServices } from '../../src/shared/runtime/useRuntime.js';
import { THEMES } from '../../src/shared/theme/tokens.js';
import { positionSimulator } from '../simulation/positionSimulator.js';
import { ChoiceRow } from './ChoiceRow.js';
import { DEV_POSITIONS } from './devPositions.js';
import { DownloadControls } from './DownloadControls.js';
import { SimulationControls } from './SimulationControls.js';
import { WeatherControls } from './WeatherControls.js';

function NetworkControls() {
  const { network } = useServices();
  const { connection } = useStore(network.store);
  return (
    <ChoiceRow
      title="Network"
      choices={['wifi', 'cellular', 'offline']}
      value={connection}
      onChange={network.setConnection}
    />
  );
}

function LocationControls() {
  const { services, location } = useRuntime();
  const { accessMode, position } = useStore(services.location.store);

  function changeAccessMode(newAccessMode) {
    services.location.setAccessMode(newAccessMode);
    location.refreshAccess();
  }

  function changePosition(name) {
    positionSimulator.pause();
    services.location.setPosition(DEV_POSITIONS[name]);
  }

  return (
    <>
      <ChoiceRow
        title="Location permission"
        choices={['undetermined', 'granted', 'approximate', 'denied', 'off']}
        value={accessMode}
        onChange={changeAccessMode}
      />
      <ChoiceRow
        title="Position"
        choices={Object.keys(DEV_POSITIONS)}
        value={findKey(DEV_POSITIONS, (candidate) => isEqual(candidate, position))}
        onChange={changePosition}
      />
    </>
  );
}

/** A tab at the screen's edge that opens the controls of the fakes. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        testID="dev-panel-button"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" size={11} color="onFill" />
      </Pressable>
      {isOpen && (
        <Dialog
          title="Developer panel"
          actions={<Button label="Done" onPress={() => setIsOpen(false)} />}
          onDismiss={() => setIsOpen(false)}
        >
          <NetworkControls />
          <LocationControls />
          <DownloadControls />
          <WeatherControls />
          <SimulationControls />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: THEMES.dark.colors.outline,
    opacity: 0.7,
  },
});
