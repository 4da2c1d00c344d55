import { getDocumentAsync } from 'expo-document-picker';

// Windows labels a CSV file as Excel's, and Android as any of several kinds of text.
const TYPES = [
  'text/csv',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Lets the user choose a CSV or XLSX file. Gives `{ uri, name, size, type }`, or null if they do not. */
export async function pickSpreadsheet() {
  const { canceled, assets } = await getDocumentAsync({ type: TYPES, base64: false });
  if (canceled || !assets.length) return null;
  const [{ uri, name, size, mimeType }] = assets;
  return { uri, name, size, type: mimeType || 'application/octet-stream' };
}
