import { basics } from '@scanstead/mobile/device/basics.js';

const urls = new Map();
const opening = openFolder();

/** The browser's cache storage stands in for the documents folder. */
async function openFolder() {
  const folder = await caches.open('media');
  for (const request of await folder.keys()) {
    const file = await folder.match(request);
    urls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(await file.blob()));
  }
  return folder;
}

export const mediaFiles = {
  async keep(uri, extension) {
    const name = `${basics.newId()}.${extension}`;
    const blob = await (await fetch(uri)).blob();
    await (await opening).put(`/${name}`, new Response(blob));
    urls.set(name, URL.createObjectURL(blob));
    return name;
  },
  listNames: () => opening.then(() => [...urls.keys()]),
  uriOf: (name) => urls.get(name),
  remove: async (name) => (await opening).delete(`/${name}`),
  async formPart(name) {
    const file = await (await opening).match(`/${name}`);
    return file.blob();
  },
};
