import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { RuntimeContext } from '../../shared/runtime/useRuntime.js';
import { useMediaUri } from './useMediaPack.js';

function renderMediaUri(key) {
  const urisByKey = new Map();
  const mediaPack = { store: createStore(() => ({})), getUri: (key) => urisByKey.get(key) ?? null };
  const renderedUris = [];
  renderHook(() => renderedUris.push(useMediaUri(key)), {
    wrapper: ({ children }) => <RuntimeContext value={{ mediaPack }}>{children}</RuntimeContext>,
  });
  function completeFile(completedKey) {
    urisByKey.set(completedKey, `file:///${completedKey}`);
    act(() => mediaPack.store.setState({ downloadedBytes: urisByKey.size }));
  }
  return { renderedUris, completeFile };
}

test('useMediaUri renders again when its own file completes', () => {
  const { renderedUris, completeFile } = renderMediaUri('lock.webp');
  completeFile('lock.webp');
  expect(renderedUris).toEqual([null, 'file:///lock.webp']);
});

test('useMediaUri does not render again when another file completes', () => {
  const { renderedUris, completeFile } = renderMediaUri('lock.webp');
  completeFile('castle.webp');
  expect(renderedUris).toEqual([null]);
});
