import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';

import { createPermissionFake } from './createPermissionFake';

export const RECORDED_BYTES = new Uint8Array([4, 5, 6]);

let fileCount = 0;

/** `files` maps each `mediaUri` to `{ bytes, modifiedAt }`; `addFile` seeds one. */
function createMediaFilesFake() {
  const files = new Map();
  const addFile = (mediaUri, bytes = new Uint8Array([1, 2, 3]), modifiedAt = new Date()) => {
    files.set(mediaUri, { bytes, modifiedAt });
    return mediaUri;
  };
  return {
    files,
    addFile,
    writeFile: jest.fn(async (bytes, extension) =>
      addFile(`media/file-${++fileCount}.${extension}`, bytes),
    ),
    readFile: jest.fn(async (mediaUri) => files.get(mediaUri)?.bytes ?? null),
    findFileUrl: async (mediaUri) => (files.has(mediaUri) ? `file:///documents/${mediaUri}` : null),
    listFiles: jest.fn(async () =>
      [...files].map(([mediaUri, { bytes, modifiedAt }]) => ({
        mediaUri,
        byteCount: bytes.length,
        modifiedAt,
      })),
    ),
    deleteFile: jest.fn(async (mediaUri) => {
      files.delete(mediaUri);
    }),
  };
}

/** Follows the fake timers, and ends by itself at the length limit. */
function createVoiceRecorderFake() {
  const recorder = {
    permission: createPermissionFake(),
    isMicrophoneInUse: false,
    startRecording: jest.fn(async (onEnd) => {
      const startMs = Date.now();
      const getElapsedSec = () => (Date.now() - startMs) / 1000;
      const limitTimer = setTimeout(onEnd, MAX_VOICE_NOTE_SEC * 1000);
      recorder.isMicrophoneInUse = true;
      return {
        getProgress: () => ({ elapsedSec: getElapsedSec(), level: 0.5 }),
        async stopRecording() {
          clearTimeout(limitTimer);
          recorder.isMicrophoneInUse = false;
          return { bytes: RECORDED_BYTES, durationSec: Math.round(getElapsedSec()) };
        },
      };
    }),
  };
  return recorder;
}

function createVoicePlayerFake(fileUrl, onStatus) {
  return {
    fileUrl,
    emitStatus: onStatus,
    startPlayback: jest.fn(async () => {}),
    pausePlayback: jest.fn(),
    releasePlayer: jest.fn(),
  };
}

/** The pickers answer with a cancellation until a test sets their result. */
export function createMediaFakes() {
  return {
    mediaFiles: createMediaFilesFake(),
    camera: { permission: createPermissionFake(), pickPhoto: jest.fn(async () => null) },
    gallery: { permission: createPermissionFake(), pickPhoto: jest.fn(async () => null) },
    contactPicker: { permission: createPermissionFake(), pickContact: jest.fn(async () => null) },
    voiceRecorder: createVoiceRecorderFake(),
    createVoicePlayer: jest.fn(createVoicePlayerFake),
    phoneLinks: { openDialer: jest.fn(async () => {}), openMessages: jest.fn(async () => {}) },
  };
}
