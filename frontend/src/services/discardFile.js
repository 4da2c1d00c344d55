import { File } from 'expo-file-system';

/** Removes the app's own copy of a picked file or a photo, which may name patients. */
export function discardFile({ uri }) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
