import { createElement, useImperativeHandle } from 'react';

// Mirrors @rnmapbox/maps 10.3.5, from its JavaScript, Kotlin and Swift sources.

const HOST_COMPONENT_NAMES = ['Images', 'CircleLayer', 'LineLayer', 'SymbolLayer', 'MarkerView'];

function createOfflineManager(calls) {
  const state = {
    pack: undefined,
    listeners: null,
    isCancellable: false,
    status: { percentage: null },
  };

  const pack = {
    async status() {
      state.isCancellable = false;
      return state.status;
    },
    async resume() {
      calls.push('resume');
      state.isCancellable = true;
    },
    async pause() {
      if (!state.isCancellable) throw new Error('Offline pack already cancelled');
      calls.push('pause');
      state.isCancellable = false;
    },
  };

  return {
    getPack: async () => state.pack,
    createPack: jest.fn(async (options, onProgress, onError) => {
      if (state.pack) throw new Error(`Offline pack with name ${options.name} already exists.`);
      if (!(options.minZoom <= options.maxZoom))
        throw new Error('iOS crashes without a zoom range');
      Object.assign(state, { pack, listeners: { onProgress, onError }, isCancellable: true });
    }),
    async subscribe(_name, onProgress, onError) {
      calls.push('subscribe');
      state.listeners = { onProgress, onError };
    },
    unsubscribe() {
      state.listeners = null;
    },
    async deletePack() {
      calls.push('deletePack');
      state.pack = undefined;
    },
    emitProgress(completedResourceCount, requiredResourceCount) {
      state.status = {
        state: completedResourceCount === requiredResourceCount ? 'complete' : 'active',
        percentage: (100 * completedResourceCount) / requiredResourceCount,
        completedResourceCount,
        requiredResourceCount,
        completedResourceSize: completedResourceCount * 1000,
      };
      state.listeners?.onProgress(pack, state.status);
      if (state.status.state === 'complete') state.listeners = null;
    },
    emitError(message) {
      state.listeners?.onError(pack, { name: 'region', message });
    },
  };
}

function createComponentWithRef(name, methods) {
  return function ComponentWithRef({ ref, ...props }) {
    useImperativeHandle(ref, () => methods);
    return createElement(name, props);
  };
}

/** Returns a mock of the module. `calls` lists order-sensitive calls; components are host nodes. */
export function createMapboxMock() {
  const calls = [];
  const camera = { setCamera: jest.fn() };
  const shapeSource = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };
  return {
    ...Object.fromEntries(HOST_COMPONENT_NAMES.map((name) => [name, `Mapbox${name}`])),
    calls,
    camera,
    shapeSource,
    offlineManager: createOfflineManager(calls),
    Camera: createComponentWithRef('MapboxCamera', camera),
    ShapeSource: createComponentWithRef('MapboxShapeSource', shapeSource),
    MapView(props) {
      if (!calls.includes('setAccessToken')) throw new Error('Android crashes without a token');
      return createElement('MapboxMapView', props);
    },
    async setAccessToken() {
      await Promise.resolve();
      calls.push('setAccessToken');
    },
    setTelemetryEnabled(isEnabled) {
      calls.push(`setTelemetryEnabled(${isEnabled})`);
    },
  };
}
