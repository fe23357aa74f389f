import { createElement } from 'react';
import { FakeMapView } from './FakeMapView.js';
import { createFakeTilePack } from './fakeTilePack.js';

/**
 * Creates a fake of the `map` service. With `isAnimated` the camera eases and tiles take a few
 * seconds; without it both are immediate. Base layers in `failingBaseLayers` report a load error.
 */
export function createFakeMap({ storage, isAnimated = false, failingBaseLayers = [] }) {
  return {
    isAvailable: true,
    MapView: (props) =>
      createElement(FakeMapView, {
        ...props,
        isAnimated,
        isFailing: failingBaseLayers.includes(props.baseLayer),
      }),
    tilePack: createFakeTilePack({ storage, stepMs: isAnimated ? 150 : 1 }),
  };
}
