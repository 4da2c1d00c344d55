import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// An export can name patients, so only the latest is kept. It cannot go at once: on Android the
// receiving app may read it after the share sheet has closed.
function stage({ bytes, filename }) {
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, filename);
  file.create();
  file.write(bytes);
  return file.uri;
}

/** Hands a file (`{ bytes, filename, type }`) to the share sheet. */
export const shareFile = (file) => Sharing.shareAsync(stage(file), { mimeType: file.type.split(';')[0] });

export async function printPdf(file) {
  try {
    await Print.printAsync({ uri: stage(file) });
  } catch (error) {
    // iOS reports a print dialog that was closed as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
