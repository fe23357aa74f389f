import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { createFakeAudio } from '../../../dev/fakes/audio.js';
import { createFakeSpeech } from '../../../dev/fakes/speech.js';
import { captureWarnings } from '../../../tests/support/captureWarnings.js';
import { createNarrationPlayer } from './narrationPlayer.js';

const RECORDED = {
  id: 'lock',
  title: 'The lock',
  text: 'The gates close. The water rises. The boat leaves.',
  language: 'en',
  audioKey: 'narrations/en/lock.mp3',
};
const UNRECORDED = { ...RECORDED, id: 'plane', audioKey: 'narrations/en/plane.mp3' };

function createHarness() {
  const packStore = createStore(() => ({ [RECORDED.audioKey]: 'file:///lock.mp3' }));
  const audio = createFakeAudio({ readUri: () => true });
  const speech = createFakeSpeech();
  const onProblem = jest.fn();
  const mediaPack = { store: packStore, getUri: (key) => packStore.getState()[key] ?? null };
  const player = createNarrationPlayer({ audio, speech, mediaPack, onProblem });
  return {
    audio,
    speech,
    onProblem,
    player,
    deletePack: () => packStore.setState({}, true),
    /** Resolves with the state after pending events. */
    readState: () => sleep(0).then(player.store.getState),
  };
}

async function startNarration(narration) {
  const harness = createHarness();
  harness.player.play(narration);
  await harness.readState();
  return harness;
}

describe('a narration in the media pack', () => {
  test('plays its file', async () => {
    const { audio } = await startNarration(RECORDED);
    expect(audio.getCurrentPlayback()).toMatchObject({ uri: 'file:///lock.mp3', isPlaying: true });
  });

  test('reports its position', async () => {
    const { audio, readState } = await startNarration(RECORDED);
    audio.advance(19);
    expect(await readState()).toMatchObject({ positionSeconds: 19, durationSeconds: 51 });
  });

  test('seeks no further than its end', async () => {
    const { audio, player } = await startNarration(RECORDED);
    player.seek(500);
    expect(audio.getCurrentPlayback().positionSeconds).toBe(51);
  });

  test('shows an interruption as paused', async () => {
    const { audio, readState } = await startNarration(RECORDED);
    audio.interrupt();
    expect((await readState()).status).toBe('paused');
  });

  test('replays from the start after it has finished', async () => {
    const { audio, player, readState } = await startNarration(RECORDED);
    audio.advance(51);
    audio.finish();
    await readState();
    player.play(RECORDED);
    expect(await readState()).toMatchObject({ status: 'playing', positionSeconds: 0 });
  });

  test('is read aloud when its file fails', async () => {
    captureWarnings();
    const { audio, onProblem, readState } = await startNarration(RECORDED);
    audio.fail();
    expect(await readState()).toMatchObject({ status: 'playing', source: 'speech' });
    expect(onProblem).toHaveBeenCalledWith('fileFailed');
  });

  test('stops when the pack is deleted', async () => {
    const { audio, deletePack, onProblem, readState } = await startNarration(RECORDED);
    deletePack();
    expect((await readState()).status).toBe('idle');
    expect(audio.getCurrentPlayback()).toBeNull();
    expect(onProblem).not.toHaveBeenCalled();
  });
});

describe('a narration that is not in the media pack', () => {
  test('is spoken to its end', async () => {
    const { speech, onProblem, readState } = await startNarration(UNRECORDED);
    await speech.finishAll();
    expect(speech.spokenTexts.join(' ')).toBe(UNRECORDED.text);
    expect((await readState()).status).toBe('idle');
    expect(onProblem).not.toHaveBeenCalled();
  });

  test('resumes at the sentence where it paused', async () => {
    const { speech, player, readState } = await startNarration(UNRECORDED);
    speech.finishText();
    player.pause();
    player.resume();
    expect((await readState()).status).toBe('playing');
    expect(speech.getCurrentRequest().texts).toEqual(['The water rises.', 'The boat leaves.']);
  });

  test('seeks to the start of a sentence', async () => {
    const { speech, player } = await startNarration(UNRECORDED);
    player.seek(500);
    expect(speech.getCurrentRequest().texts).toEqual(['The boat leaves.']);
  });

  test('leaves its sentence on a short step forward', async () => {
    const { speech, player } = await startNarration(UNRECORDED);
    player.seek(0.1);
    expect(speech.getCurrentRequest().texts[0]).toBe('The water rises.');
  });

  test('changes its rate at once', async () => {
    const { speech, player } = await startNarration(UNRECORDED);
    player.setRate(1.25);
    expect(speech.getCurrentRequest().rate).toBe(1.25);
  });

  test('is not spoken in the voice of another language', async () => {
    const { speech, onProblem, readState } = await startNarration({
      ...UNRECORDED,
      language: 'de',
    });
    expect(speech.spokenTexts).toEqual([]);
    expect((await readState()).status).toBe('idle');
    expect(onProblem).toHaveBeenCalledWith('noVoice');
  });

  test('leaves the player idle when synthesis fails', async () => {
    captureWarnings();
    const { speech, onProblem, readState } = await startNarration(UNRECORDED);
    speech.fail();
    expect((await readState()).status).toBe('idle');
    expect(onProblem).toHaveBeenCalledWith('failed');
  });
});

test('the rate carries over to the next narration', async () => {
  const { audio, player } = await startNarration(UNRECORDED);
  player.setRate(1.25);
  await player.play(RECORDED);
  expect(audio.getCurrentPlayback().rate).toBe(1.25);
});

test('a narration that is paused while it loads stays silent', async () => {
  const { audio, player, readState } = createHarness();
  player.play(RECORDED);
  player.pause();
  expect((await readState()).status).toBe('paused');
  expect(audio.getCurrentPlayback().isPlaying).toBe(false);
});

test('a refused audio session leaves the player idle', async () => {
  captureWarnings();
  const { audio, onProblem, player, readState } = createHarness();
  jest.spyOn(audio, 'activateSession').mockRejectedValue(new Error('A call is in progress'));
  player.play(RECORDED);
  expect((await readState()).status).toBe('idle');
  expect(onProblem).toHaveBeenCalledWith('failed');
});

test('the audio session ends with the last narration', async () => {
  const { audio, player } = await startNarration(RECORDED);
  player.stop();
  expect(audio.getIsSessionActive()).toBe(false);
});

test('a subscriber can start the next narration as soon as the player is idle', async () => {
  const { audio, speech, player, readState } = await startNarration(UNRECORDED);
  player.store.subscribe(({ status }) => status === 'idle' && player.play(RECORDED));
  await speech.finishAll();
  await readState();
  expect(audio.getCurrentPlayback().isPlaying).toBe(true);
});

test('after any commands, one sound is heard if the status is playing, and none otherwise', async () => {
  const commands = {
    playFile: ({ player }) => void player.play(RECORDED),
    readAloud: ({ player }) => void player.readAloud(RECORDED),
    pause: ({ player }) => player.pause(),
    resume: ({ player }) => player.resume(),
    seek: ({ player }) => player.seek(2),
    setRate: ({ player }) => player.setRate(1.25),
    stop: ({ player }) => player.stop(),
    deletePack: ({ deletePack }) => deletePack(),
    awaitEvents: ({ readState }) => readState(),
  };
  const commandNames = fc.array(fc.constantFrom(...Object.keys(commands)), { maxLength: 15 });
  await fc.assert(
    fc.asyncProperty(commandNames, async (names) => {
      const harness = createHarness();
      for (const name of names) {
        const promise = commands[name](harness);
        if (promise) await promise;
      }
      const { status } = await harness.readState();
      const { audio, speech } = harness;
      const sounds = [audio.getCurrentPlayback()?.isPlaying, speech.getCurrentRequest()];
      expect(sounds.filter(Boolean)).toHaveLength(status === 'playing' ? 1 : 0);
    }),
    { numRuns: 500 },
  );
});
