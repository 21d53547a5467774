export function answerParts() {
  const kept = new Set();
  let count = 0;
  return {
    photos: {
      take: jest.fn(async () => ({ uri: 'file:///cache/photo.jpg' })),
      recover: jest.fn(async () => ({})),
      ofView: jest.fn(async () => ({ uri: 'file:///cache/view.png' })),
    },
    mediaFiles: {
      kept,
      async keep(uri, extension) {
        count += 1;
        kept.add(`${count}.${extension}`);
        return `${count}.${extension}`;
      },
      listNames: () => [...kept],
      uriOf: (name) => `file:///documents/media/${name}`,
      remove: (name) => kept.delete(name),
      formPart: (name) => name,
    },
    copyText: jest.fn(async () => true),
    showOnMap: jest.fn(async () => {}),
  };
}
