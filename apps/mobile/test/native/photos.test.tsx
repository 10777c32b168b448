import * as ImagePicker from 'expo-image-picker';
import { pickPhoto } from '@/services/pickPhoto';

/** The picture that the faked phone holds, and how many bytes a pixel takes at full quality. */
let mockOriginal = { width: 0, height: 0, bytesPerPixel: 0 };

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///IMG_1.HEIC' }] })),
}));

// A saved file's address tells how it was made.
jest.mock('expo-image-manipulator', () => {
  const context = ({ width, height }: { width: number; height: number }): object => ({
    resize: context,
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync({ format, compress }: { format: string; compress: number }) {
        const bytes = Math.round(width * height * mockOriginal.bytesPerPixel * compress);
        return { uri: `${bytes}/${width}x${height}.${format}` };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => context(mockOriginal) },
  };
});

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ size: parseInt(uri) })),
}));

test.each([
  ['a camera picture', 3024, 4032, 0.3, '1200x1600.jpeg'],
  ['a detailed one', 4032, 3024, 1, '1600x1200.jpeg'],
  ['one that no quality makes small enough', 4000, 4000, 2, '800x800.jpeg'],
  ['a small one', 640, 480, 0.3, '640x480.jpeg'],
])('%s becomes a JPEG within the limits', async (_name, width, height, bytesPerPixel, made) => {
  mockOriginal = { width, height, bytesPerPixel };
  const photo = await pickPhoto();
  expect(photo?.file).toMatchObject({ uri: expect.stringContaining(made), type: 'image/jpeg' });
  expect(photo?.bytes).toBeLessThanOrEqual(1_000_000);
});

test('cancelling picks nothing', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();
});

test('a refused camera says where to allow it', async () => {
  await expect(pickPhoto('camera')).rejects.toThrow('settings');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
