import type { Birthday } from './birthday.types';
import type { Permission } from './device.types';

export type MediaExtension = 'jpg' | 'm4a';

interface MediaFileInfo {
  mediaUri: string;
  byteCount: number;
  modifiedAt: Date;
}

/** Immutable photos and voice notes. A `mediaUri` is relative to the document directory. */
export interface MediaFiles {
  /** Stores `bytes` under a new name, and returns `media/<id>.<extension>`. */
  writeFile(bytes: Uint8Array, extension: MediaExtension): Promise<string>;
  /** Resolves to null when the file is missing. */
  readFile(mediaUri: string): Promise<Uint8Array | null>;
  /** Resolves to an absolute URL for an image view or a player; null when the file is missing. */
  findFileUrl(mediaUri: string): Promise<string | null>;
  listFiles(): Promise<MediaFileInfo[]>;
  /** Does nothing when the file is missing. */
  deleteFile(mediaUri: string): Promise<void>;
}

export interface PhotoSource {
  permission: Permission;
  /** Resolves to a downscaled JPEG, or to null when the user cancels. */
  pickPhoto(): Promise<Uint8Array | null>;
}

export type ContactBirthday = Pick<Birthday, 'day' | 'month' | 'year'>;

/** The values are as the address book has them, not yet within the app's limits. */
export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
  /** A downscaled JPEG. */
  photoBytes: Uint8Array | null;
  birthday: ContactBirthday | null;
}

export interface ContactPicker {
  permission: Permission;
  /** Resolves to null when the user cancels. */
  pickContact(): Promise<DeviceContact | null>;
}

export interface RecordingProgress {
  elapsedSec: number;
  /** The input level, 0..1. */
  level: number;
}

export interface Recording {
  getProgress(): RecordingProgress;
  /** Must be called exactly once. Releases the microphone, also when it rejects. */
  stopRecording(): Promise<{ bytes: Uint8Array; durationSec: number }>;
}

export interface VoiceRecorder {
  permission: Permission;
  /** `onEnd` runs when the recording ends by itself, at `MAX_VOICE_NOTE_SEC` or with an error. */
  startRecording(onEnd: () => void): Promise<Recording>;
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface VoicePlayer {
  /** Starts or resumes. */
  startPlayback(): Promise<void>;
  pausePlayback(): void;
  releasePlayer(): void;
}

/** `phoneNumber` holds only digits and a leading plus. Both reject when no app handles the link. */
export interface PhoneLinks {
  openDialer(phoneNumber: string): Promise<void>;
  openMessages(phoneNumber: string): Promise<void>;
}

export interface MediaServices {
  mediaFiles: MediaFiles;
  camera: PhotoSource;
  gallery: PhotoSource;
  contactPicker: ContactPicker;
  voiceRecorder: VoiceRecorder;
  createVoicePlayer(fileUrl: string, onStatus: (status: PlaybackStatus) => void): VoicePlayer;
  phoneLinks: PhoneLinks;
}
