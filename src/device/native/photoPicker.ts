import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, {
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import {PermissionDeniedError, type PhotoPicker} from '../pickers';
import {crashReporter} from './crashReporter';
import {moveToTemporaryStorage} from './files';

// A quality below 1 makes Android re-encode every image as JPEG; `forceJpg` does so on iOS.
const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 2048,
  compressImageMaxHeight: 2048,
  compressImageQuality: 0.85,
} as const;

/** On Android, the picker leaves each full-size capture in the app's own pictures directory. */
async function removeCameraOriginals(): Promise<void> {
  const {fs} = BlobUtil;
  for (const name of await fs.ls(fs.dirs.PictureDir)) {
    if (name.startsWith('image-')) {
      await fs.unlink(`${fs.dirs.PictureDir}/${name}`);
    }
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    try {
      const image = await (source === 'camera'
        ? ImagePicker.openCamera(OPTIONS)
        : ImagePicker.openPicker(OPTIONS));
      return await moveToTemporaryStorage(
        image.path,
        'photo.jpg',
        'image/jpeg',
      );
    } catch (error) {
      switch ((error as {code?: PickerErrorCode}).code) {
        case 'E_PICKER_CANCELLED':
          return null;
        case 'E_NO_CAMERA_PERMISSION':
        case 'E_NO_LIBRARY_PERMISSION':
          throw new PermissionDeniedError(
            `Permission for source "${source}" is denied`,
          );
        default:
          throw error;
      }
    } finally {
      if (Platform.OS === 'android' && source === 'camera') {
        await removeCameraOriginals().catch(crashReporter.reportError);
      }
    }
  },
};
