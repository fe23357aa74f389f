import { useState } from 'react';
import { useStore } from 'zustand';
import { useCatalog, useRecord, useSummaries } from '../../src/content/useContent.js';
import { useRouteTracking } from '../../src/routeTracking/hooks/useRouteTracking.js';
import { hasGeometry } from '../../src/routeTracking/utils/trackedRoute.js';
import { Button } from '../../src/shared/components/Button.js';
import { useServices } from '../../src/shared/runtime/useRuntime.js';
import { positionSimulator } from '../simulation/positionSimulator.js';
import { ChoiceRow } from './ChoiceRow.js';

const FOLLOWED_ROUTE = 'the followed route';

function NumberChoiceRow({ choices, value, onChange, title }) {
  return (
    <ChoiceRow
      title={title}
      choices={choices.map(String)}
      value={String(value)}
      onChange={(choice) => onChange(Number(choice))}
    />
  );
}

function RouteChoiceRow({ routeIds }) {
  const [isOpen, setIsOpen] = useState(false);
  const value = useStore(positionSimulator.store, (state) => state.routeId ?? FOLLOWED_ROUTE);

  function chooseRoute(choice) {
    positionSimulator.pause();
    positionSimulator.store.setState({
      routeId: choice === FOLLOWED_ROUTE ? null : choice,
      fraction: 0,
    });
    setIsOpen(false);
  }

  return (
    <ChoiceRow
      title="Travel along (tap to change)"
      choices={isOpen ? [FOLLOWED_ROUTE, ...routeIds] : [value]}
      value={value}
      onChange={isOpen ? chooseRoute : () => setIsOpen(true)}
    />
  );
}

/** Travels along any trail or cruise, by default the one that is being followed. */
export function SimulationControls() {
  const { location } = useServices();
  const simulation = useStore(positionSimulator.store);
  const { data: trails = [] } = useSummaries('trails');
  const cruises = useCatalog()?.cruises ?? [];
  const routeId = useRouteTracking((state) => simulation.routeId ?? state.routeKey?.routeId);
  const routeType = trails.some((trail) => trail.id === routeId) ? 'trails' : 'cruises';
  const { data: record } = useRecord(routeType, routeId);

  function changeSimulation(fields) {
    positionSimulator.store.setState(fields);
    if (simulation.isRunning && record) positionSimulator.resume(record, location);
  }

  return (
    <>
      <RouteChoiceRow routeIds={[...trails, ...cruises].map((route) => route.id)} />
      <ChoiceRow
        title="Direction"
        choices={['forward', 'reverse']}
        value={simulation.isReversed ? 'reverse' : 'forward'}
        onChange={(choice) => changeSimulation({ isReversed: choice === 'reverse', fraction: 0 })}
      />
      <NumberChoiceRow
        title="Speed, km/h"
        choices={[5, 15, 50, 200, 600]}
        value={simulation.speedKmh}
        onChange={(speedKmh) => changeSimulation({ speedKmh })}
      />
      <NumberChoiceRow
        title="GPS noise, m"
        choices={[0, 8, 25]}
        value={simulation.noiseMeters}
        onChange={(noiseMeters) => changeSimulation({ noiseMeters })}
      />
      <NumberChoiceRow
        title={`Jump to, % (now ${Math.round(simulation.fraction * 100)})`}
        choices={[0, 30, 60, 90]}
        onChange={(percent) => changeSimulation({ fraction: percent / 100 })}
      />
      <Button
        variant="secondary"
        icon={simulation.isRunning ? 'pause' : 'play'}
        label={simulation.isRunning ? 'Pause travel' : 'Travel'}
        disabled={!record || !hasGeometry(record)}
        onPress={() =>
          simulation.isRunning
            ? positionSimulator.pause()
            : positionSimulator.resume(record, location)
        }
      />
    </>
  );
}
