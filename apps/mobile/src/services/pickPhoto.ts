import * as ImagePicker from 'expo-image-picker';
import type { Jpeg } from './photoEncoder';
import { shrinkPhoto } from './shrinkPhoto';

export type PhotoSource = 'camera' | 'library';

async function takeWithCamera(): Promise<ImagePicker.ImagePickerResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is not allowed. Turn it on in the phone’s settings for this app.');
  }
  return ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back });
}

/** The addresses of the pictures as picked; none if cancelled. A browser lets more than `most` by. */
export async function pickOriginals(source: PhotoSource, most: number): Promise<string[]> {
  const { assets } = await (source === 'camera'
    ? takeWithCamera()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** One picture, shrunk for upload; null if cancelled. Rejects with a message for the user. */
export async function pickPhoto(source: PhotoSource = 'library'): Promise<Jpeg | null> {
  const [uri] = await pickOriginals(source, 1);
  return uri ? shrinkPhoto(uri) : null;
}
