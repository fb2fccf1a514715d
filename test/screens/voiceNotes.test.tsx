import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEventFixture } from '@/dev/data/recordFixtures';
import { RECORDED_BYTES } from '@/test/fakes/createMediaFakes';
import { pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp, setAppState } from '@/test/support/renderApp';

let services;

function getStoredEvent() {
  return services.repository.records.events[0];
}

describe('recording a voice note', () => {
  beforeEach(async () => {
    services = await renderApp({ records: { events: [createEventFixture({ title: 'Gym' })] } });
    await pressButton(/^Gym/);
    await pressButton('Edit');
  });

  async function recordSeconds(durationSec) {
    await pressButton('Record voice note');
    await advanceTime(durationSec * 1000);
  }

  it('asks for no permission before the first recording', () => {
    expect(services.voiceRecorder.permission.requestAccess).not.toHaveBeenCalled();
  });

  it('shows the elapsed time', async () => {
    await recordSeconds(3);

    expect(screen.getByText('0:03 / 5:00')).toBeOnTheScreen();
  });

  it('stores the audio with the event', async () => {
    await recordSeconds(3);

    await pressButton('Stop recording');
    await pressButton('Save event');

    expect(await services.mediaFiles.readFile(getStoredEvent().voiceNoteUri)).toEqual(
      RECORDED_BYTES,
    );
  });

  it('keeps the note when the event is saved while recording', async () => {
    await recordSeconds(3);

    await pressButton('Save event');

    expect(getStoredEvent()).toMatchObject({
      voiceNoteUri: expect.stringMatching(/\.m4a$/),
      voiceNoteSec: 3,
    });
  });

  it('keeps the note when the event is saved while its file is being written', async () => {
    services.mediaFiles.writeFile.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 500, 'media/slow.m4a')),
    );
    await recordSeconds(3);
    await pressButton('Stop recording');

    await pressButton('Save event');
    await advanceTime(500);

    expect(getStoredEvent().voiceNoteUri).toBe('media/slow.m4a');
  });

  it('stops at 5 minutes and keeps the note', async () => {
    await recordSeconds(302);

    await pressButton('Save event');

    expect(getStoredEvent().voiceNoteSec).toBe(300);
  });

  it('stops and keeps the note when the app enters the background', async () => {
    await recordSeconds(3);

    await setAppState('background');

    expect(screen.getByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
  });

  it('asks before leaving while recording', async () => {
    await recordSeconds(1);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('releases the microphone on leaving', async () => {
    await recordSeconds(1);

    await pressButton('Back');
    await pressButton('Discard');

    expect(services.voiceRecorder.isMicrophoneInUse).toBe(false);
  });

  it('starts once on a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Record voice note' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.voiceRecorder.startRecording).toHaveBeenCalledTimes(1);
  });

  it('rejects a recording that is stopped at once', async () => {
    await recordSeconds(0.2);

    await pressButton('Stop recording');

    expect(screen.getByText('That recording was too short to keep')).toBeOnTheScreen();
  });

  it('reports a microphone that fails to start', async () => {
    services.voiceRecorder.startRecording.mockRejectedValueOnce(new Error('Microphone busy'));

    await pressButton('Record voice note');

    expect(screen.getByText(/^Couldn't start recording/)).toBeOnTheScreen();
  });

  it('stays in the editor with a message when the note cannot be stored', async () => {
    services.mediaFiles.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await recordSeconds(3);

    await pressButton('Save event');

    expect(screen.getByText("Couldn't save the voice note")).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit event' })).toBeOnTheScreen();
  });

  it('offers recording again after access is granted in the system settings', async () => {
    services.voiceRecorder.permission.answer = 'denied';
    await pressButton('Record voice note');
    await pressButton('Open settings');

    services.voiceRecorder.permission.status = 'granted';
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Record voice note' })).toBeOnTheScreen();
  });
});

describe('a stored voice note', () => {
  const MEDIA_URI = 'media/note.m4a';

  beforeEach(async () => {
    const event = createEventFixture({ title: 'Gym', voiceNoteUri: MEDIA_URI, voiceNoteSec: 42 });
    services = await renderApp({ records: { events: [event] } });
    services.mediaFiles.addFile(MEDIA_URI);
  });

  async function playNote() {
    await pressButton(/^Gym/);
    await pressButton('Play voice note');
    return services.createVoicePlayer.mock.results[0].value;
  }

  it('shows the progress while it plays', async () => {
    const player = await playNote();

    act(() => player.emitStatus({ state: 'playing', positionSec: 21 }));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('pauses', async () => {
    const player = await playNote();

    await pressButton('Pause voice note');

    expect(player.pausePlayback).toHaveBeenCalledTimes(1);
  });

  it('rewinds at the end', async () => {
    const player = await playNote();

    act(() => player.emitStatus({ state: 'finished', positionSec: 42 }));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
  });

  it('releases the player when the detail closes', async () => {
    const player = await playNote();

    await pressButton('Edit');
    await advanceTime(300);

    expect(player.releasePlayer).toHaveBeenCalledTimes(1);
  });

  it('reports a file that cannot be decoded', async () => {
    const player = await playNote();

    act(() => player.emitStatus({ state: 'failed', positionSec: 0 }));

    expect(screen.getByText("Couldn't play this voice note")).toBeOnTheScreen();
  });

  it('reports a missing file', async () => {
    await services.mediaFiles.deleteFile(MEDIA_URI);

    await pressButton(/^Gym/);

    expect(screen.getByText('The recording is no longer on this device.')).toBeOnTheScreen();
  });

  it('plays after the deletion of its event is undone', async () => {
    await pressButton(/^Gym/);
    await pressButton('Delete');
    await pressButton('Undo');

    expect((await playNote()).fileUrl).toBe('file:///documents/media/note.m4a');
  });

  it('stays with the source when it is deleted from a copy', async () => {
    await pressButton(/^Gym/);
    await pressButton('Duplicate');

    await pressButton('Delete voice note');
    await pressButton('Delete voice note');
    await pressButton('Save event');

    expect(services.repository.records.events.map((event) => event.voiceNoteUri)).toEqual([
      MEDIA_URI,
      null,
    ]);
    expect(services.mediaFiles.files.has(MEDIA_URI)).toBe(true);
  });
});
