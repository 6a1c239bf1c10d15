import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { shrinkPhoto } from '../../mobile/lib/shrinkPhoto';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}));

const URI = 'file:///photo.jpg';
const image = { width: 4000, height: 3000, saveAsync: jest.fn(), release() {} };
const context = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(), release() {} };

beforeEach(() => {
  jest.clearAllMocks();
  Image.loadAsync.mockResolvedValue(image);
  ImageManipulator.manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockResolvedValue({ base64: 'AAAA' });
});

test('only Android downsamples a photo while decoding it', async () => {
  await shrinkPhoto(URI, 'full');
  const androidCalls = [[URI, { maxWidth: 1080, maxHeight: 1080 }]];
  expect(Image.loadAsync.mock.calls).toEqual(Platform.select({ android: androidCalls, ios: [] }));
});

test('a result above the byte limit is encoded again at a smaller size', async () => {
  image.saveAsync.mockResolvedValueOnce({ base64: 'A'.repeat(300_000) });
  await shrinkPhoto(URI, 'full');
  expect(context.resize).toHaveBeenLastCalledWith({ width: 900, height: 675 });
});

test('a file that cannot be decoded is refused as unreadable', async () => {
  Image.loadAsync.mockRejectedValue(new Error('Decoding failed.'));
  context.renderAsync.mockRejectedValue(new Error('Decoding failed.'));
  await expect(shrinkPhoto(URI, 'full')).rejects.toMatchObject({ reason: 'photoUnreadable' });
});
