import { strings } from '@scanstead/mobile/locales/index.js';
import { getDocumentAsync } from 'expo-document-picker';
import { saveFile } from '../../web/components/saveFile.js';

/** A browser's download stands in for the share sheet. */
export const files = {
  async pickTable() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { name: file.name, size: file.size, body: file } : null;
  },

  async shareDownload({ url, headers, fileName }) {
    const reply = await fetch(url, { headers }).catch(() => null);
    if (!reply?.ok) throw new Error(strings.admin.downloadFailed);
    saveFile(await reply.blob(), fileName);
  },

  shareText: async ({ text, fileName }) => saveFile(text, fileName),
};
