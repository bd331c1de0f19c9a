import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '@/lib/dependencies';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Also converts HEIC, which the server does not accept. */
async function resizeToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}

async function resizeAssets(assets: ImagePicker.ImagePickerAsset[] | null): Promise<string[]> {
  const uris: string[] = [];
  // In sequence, because each decoded photo can take hundreds of megabytes.
  for (const asset of assets ?? []) uris.push(await resizeToJpeg(asset));
  return uris;
}

export const photoPicker: PhotoPicker = {
  async requestPermission(source) {
    const { granted } = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    return granted;
  },

  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    return resizeAssets(assets);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? resizeAssets(result.assets) : [];
  },
};
