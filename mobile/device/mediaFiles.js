import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { strings } from '../locales/index.js';

const folder = () => new Directory(Paths.document, 'media');
const fileNamed = (name) => new File(folder(), name);

/**
 * Photos and signatures. They live in the documents folder, which the system never purges, and are
 * known by name alone, because iOS moves that folder with each update of the app.
 */
export const mediaFiles = {
  /** Moves a temporary file in, and resolves to its name. `extension` is jpg or png. */
  async keep(uri, extension) {
    const name = `${randomUUID()}.${extension}`;
    folder().create({ idempotent: true });
    await new File(uri).move(fileNamed(name));
    return name;
  },

  listNames: () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  uriOf: (name) => fileNamed(name).uri,

  remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  formPart(name) {
    const file = fileNamed(name);
    // Uploading a missing file looks like a network failure, which would be retried for ever.
    if (!file.exists) throw new Error(strings.history.pictureMissing);
    return { uri: file.uri, name, type: name.endsWith('.png') ? 'image/png' : 'image/jpeg' };
  },
};
