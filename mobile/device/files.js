import { TABLE_MEDIA_TYPES } from '@scanstead/core/schemas/export.js';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strings } from '../locales/index.js';

/** Android's file providers also call a CSV file an Excel file, or give it no type at all. */
const TABLE_TYPES = [
  TABLE_MEDIA_TYPES.xlsx,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const AS_CSV = { mimeType: TABLE_MEDIA_TYPES.csv, UTI: 'public.comma-separated-values-text' };
const AS_XLSX = { mimeType: TABLE_MEDIA_TYPES.xlsx, UTI: 'org.openxmlformats.spreadsheetml.sheet' };

export const files = {
  /** Picks a CSV or XLSX file. Resolves to `{ name, size, body }`, or to null when the user cancels. */
  async pickTable() {
    const { canceled, assets } = await getDocumentAsync({ type: TABLE_TYPES });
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
    await shareAsync(file.uri, fileName.endsWith('.xlsx') ? AS_XLSX : AS_CSV);
  },

  async shareText({ text, fileName }) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, AS_CSV);
  },
};
