export function fileParts() {
  return {
    files: {
      pickCsv: jest.fn(async () => null),
      shareDownload: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
  };
}
