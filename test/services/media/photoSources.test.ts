import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { encodePhoto } from '@/services/media/photoEncoder';
import { camera, gallery } from '@/services/media/photoSources.service';
import { JPEG_BYTES, mockImage } from '@/test/support/mockImage';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

describe.each([
  {
    name: 'camera',
    source: camera,
    launchPicker: ImagePicker.launchCameraAsync,
  },
  {
    name: 'gallery',
    source: gallery,
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
])('$name', ({ source, launchPicker }) => {
  function mockPickedFile() {
    const pickedFile = new File(Paths.cache, 'picked.heic');
    pickedFile.write('heic');
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri }] });
    mockImage(3000, 3000);
    return pickedFile;
  }

  it('returns the encoded photo', async () => {
    mockPickedFile();

    expect(await source.pickPhoto()).toEqual(JPEG_BYTES);
  });

  it("deletes the picker's copy", async () => {
    const pickedFile = mockPickedFile();

    await source.pickPhoto();

    expect(pickedFile.exists).toBe(false);
  });

  it('returns null on cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await source.pickPhoto()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('Picker unavailable'));

    await expect(source.pickPhoto()).rejects.toThrow('Picker unavailable');
  });
});

describe('photo permissions', () => {
  it('reports a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await camera.permission.requestAccess()).toBe('denied');
  });

  it('reports a denied gallery only on iOS', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await gallery.permission.requestAccess()).toBe(
      { ios: 'denied', android: 'granted' }[Platform.OS],
    );
  });
});

describe('encodePhoto', () => {
  it.each([
    [4000, 3000, { width: 512 }],
    [300, 9000, { height: 512 }],
  ])('limits the longer side of a %i × %i image', async (width, height, expectedSize) => {
    const { context } = mockImage(width, height);

    await encodePhoto('file:///picked.heic');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not upscale a small image', async () => {
    const { context } = mockImage(96, 96);

    await encodePhoto('file:///picked.heic');

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('converts to JPEG', async () => {
    const { image } = mockImage(96, 96);

    await encodePhoto('file:///picked.heic');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('deletes its temporary file', async () => {
    const { outputFile } = mockImage(96, 96);

    await encodePhoto('file:///picked.heic');

    expect(outputFile.exists).toBe(false);
  });
});
