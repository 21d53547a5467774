import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strings } from '../locales/index.js';

/** Android's file providers also call a CSV file an Excel file, or give it no type at all. */
const CSV_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const AS_CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const files = {
  /** Resolves to `{ name, size, body }`, or to null when the user cancels. */
  async pickCsv() {
    const { canceled, assets } = await getDocumentAsync({ type: CSV_TYPES });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    // Given `{ uri }` as a body, React Native's XMLHttpRequest sends that file's bytes.
    return { name, size, body: { uri } };
  },

  /** Downloads straight to a file, so that a large export never passes through JavaScript. */
  async shareDownload({ url, headers, fileName }) {
    const file = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((cause) => {
      throw new Error(strings.admin.downloadFailed, { cause });
    });
    await shareAsync(file.uri, AS_CSV);
  },

  async shareText({ text, fileName }) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, AS_CSV);
  },
};
