import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photo-picker';

const mockImage = { saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })), release() {} };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release() {} };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function pickFromLibrary(width: number, height: number) {
  const assets = [{ uri: 'file:///in.heic', width, height }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return photoPicker.pickPhotos('library', 5);
}

it('requests the permission of the chosen source', async () => {
  expect(await photoPicker.requestPermission('camera')).toBe(false);
  expect(await photoPicker.requestPermission('library')).toBe(true);
});

it('returns no photos when the user cancels', async () => {
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual([]);
});

it.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [1600, 900, []],
])('resizes %i x %i with %j', async (width, height, expectedSizes) => {
  await pickFromLibrary(width, height);

  expect(mockContext.resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('converts a photo that needs no resize to JPEG', async () => {
  expect(await pickFromLibrary(800, 600)).toEqual(['file:///out.jpg']);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('converts the photo of an interrupted pick', async () => {
  const assets = [{ uri: 'file:///in.heic', width: 4032, height: 3024 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await photoPicker.recoverPhotos()).toEqual(['file:///out.jpg']);
});

it.each([null, { code: 'ERR_PICKER', message: 'failure' }])(
  'recovers no photos from the pending result %j',
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await photoPicker.recoverPhotos()).toEqual([]);
  },
);
