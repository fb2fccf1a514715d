import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

/** The test file must mock `ImageManipulator.manipulate`. */
export function mockImage(width, height) {
  const outputFile = new File(Paths.cache, 'output.jpg');
  outputFile.write(JPEG_BYTES);
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: outputFile.uri })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, outputFile };
}
