import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/lib/dependencies';

declare global {
  // React Native's FormData streams a file from its URI. The DOM types lack this overload.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

// In the document directory, because the system may empty the cache directory at any time.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const photoStorage: PhotoStorage = {
  async saveFile(fileName, temporaryUri) {
    getDirectory().create({ idempotent: true, intermediates: true });
    await new File(temporaryUri).move(getFile(fileName));
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  deleteFile: (fileName) => getFile(fileName).delete(),

  async buildUploadBody(fileName) {
    const body = new FormData();
    body.append('file', { uri: getFile(fileName).uri, name: fileName, type: 'image/jpeg' });
    return body;
  },
};
