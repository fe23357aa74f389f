import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { audio } from './audio.js';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const METHOD_NAMES = [
  'play',
  'pause',
  'seekTo',
  'setPlaybackRate',
  'setActiveForLockScreen',
  'clearLockScreenControls',
  'remove',
  'release',
];

/** Like the native player, it throws once released, and `remove` alone does not silence it. */
function createNativePlayer() {
  const listeners = new Set();
  const calls = [];
  const methods = METHOD_NAMES.map((name) => [
    name,
    jest.fn(() => {
      if (calls.includes('release')) throw new Error(`${name} was called on a released player.`);
      calls.push(name);
    }),
  ]);
  return {
    ...Object.fromEntries(methods),
    calls,
    paused: true,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus(status) {
      const defaults = { playing: false, currentTime: 3, duration: 51, error: null };
      listeners.forEach((listener) => listener({ ...defaults, didJustFinish: false, ...status }));
    },
  };
}

function openPlayer() {
  const nativePlayer = createNativePlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  const listeners = { onStatus: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  const metadata = { title: 'The lock' };
  const player = audio.createPlayer({ uri: 'file:///lock.mp3', metadata, ...listeners });
  return { nativePlayer, player, ...listeners };
}

test('the session plays on silent and in the background', async () => {
  await audio.activateSession();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),
  );
});

test('a player takes the lock-screen controls', () => {
  const { nativePlayer } = openPlayer();
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'The lock' },
    expect.anything(),
  );
});

test('a pause from outside the app is reported', () => {
  const { nativePlayer, onStatus } = openPlayer();
  nativePlayer.emitStatus({ playing: false });
  expect(onStatus).toHaveBeenCalledWith({
    isPlaying: false,
    positionSeconds: 3,
    durationSeconds: 51,
  });
});

test('waiting for data is not reported as a pause', () => {
  const { nativePlayer, onStatus } = openPlayer();
  nativePlayer.paused = false;
  nativePlayer.emitStatus({ playing: false });
  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ isPlaying: true }));
});

test('the end of the file is reported', () => {
  const { nativePlayer, onFinish } = openPlayer();
  nativePlayer.emitStatus({ didJustFinish: true });
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a load failure is reported as an error', () => {
  const { nativePlayer, onError } = openPlayer();
  nativePlayer.emitStatus({ error: 'Source error' });
  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

test('the rate is set through its method, since the property is read-only', () => {
  const { nativePlayer, player } = openPlayer();
  player.setRate(1.25);
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.25, 'high');
});

test('release silences the player and clears the lock screen first', () => {
  const { nativePlayer, player } = openPlayer();
  player.release();
  expect(nativePlayer.calls.slice(-4)).toEqual([
    'pause',
    'clearLockScreenControls',
    'remove',
    'release',
  ]);
});

test('a released player reports nothing', () => {
  const { nativePlayer, player, onStatus } = openPlayer();
  player.release();
  nativePlayer.emitStatus({ playing: false });
  expect(onStatus).not.toHaveBeenCalled();
});
