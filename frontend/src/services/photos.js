import { PHOTO_EDGE } from '@twinlatch/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from './discardFile';

const QUALITY = 0.8;
const CAPTURE_RETRY_DELAY_MS = 100;
const MAX_CAPTURE_ATTEMPTS = 50;

/** Returns the URI of a new photo. It retries, because `onCameraReady` can fire before the first frame arrives. */
export async function capturePhoto(cameraView) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      // No shutter sound, since patients may be asleep.
      return (await cameraView.takePictureAsync({ shutterSound: false })).uri;
    } catch (error) {
      if (error.code !== 'ERR_CAMERA_NOT_READY' || attemptCount === MAX_CAPTURE_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS));
    }
  }
}

/** Returns the URI of a JPEG whose long edge is at most PHOTO_EDGE, and deletes the app's full-size copy at `uri`. */
export async function shrinkPhoto(uri) {
  const editor = ImageManipulator.manipulate(uri);
  const whole = await editor.renderAsync().finally(() => discardFile({ uri }));
  const edge = whole.width > whole.height ? 'width' : 'height';
  const cut = whole[edge] > PHOTO_EDGE ? await editor.resize({ [edge]: PHOTO_EDGE }).renderAsync() : whole;
  const saved = await cut.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  new Set([editor, whole, cut]).forEach((bitmap) => bitmap.release());
  return saved.uri;
}

/** The address of a picture that the user picks, if they pick one. A desk has no camera to point at a shelf. */
export const pickPicture = async () => (await getDocumentAsync({ type: 'image/*' })).assets?.[0].uri;
