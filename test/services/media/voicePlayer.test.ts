import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createVoicePlayer } from '@/services/media/voicePlayer.service';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

describe('createVoicePlayer', () => {
  const onStatus = jest.fn();
  const nativePlayer = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  let player;

  beforeEach(() => {
    jest.clearAllMocks();
    createAudioPlayer.mockReturnValue(nativePlayer);
    player = createVoicePlayer('file:///note.m4a', onStatus);
  });

  it('plays the given file', async () => {
    await player.startPlayback();

    expect(createAudioPlayer).toHaveBeenCalledWith(
      { uri: 'file:///note.m4a' },
      { updateInterval: 100 },
    );
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('switches the audio session to playback, audible in silent mode', async () => {
    await player.startPlayback();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
    );
  });

  it.each([
    [{ playing: true }, 'playing'],
    [{ playing: false }, 'paused'],
    [{ didJustFinish: true }, 'finished'],
    [{ error: 'Source error' }, 'failed'],
  ])('reports the native status %j as %s', (fields, expectedState) => {
    const [, listener] = nativePlayer.addListener.mock.lastCall;

    listener({ currentTime: 1.5, playing: false, didJustFinish: false, error: null, ...fields });

    expect(onStatus).toHaveBeenCalledWith({ state: expectedState, positionSec: 1.5 });
  });

  it('rejects when the audio session is unavailable', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('Session busy'));

    await expect(player.startPlayback()).rejects.toThrow('Session busy');
  });

  it('releases the native player', () => {
    player.releasePlayer();

    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });
});
