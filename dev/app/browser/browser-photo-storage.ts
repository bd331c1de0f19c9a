import type { PhotoStorage } from '@/lib/dependencies';

// Holds the photos that exceed the sessionStorage quota. They last until the page reloads.
const temporaryUrisByFileName = new Map<string, string>();

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function getFileUri(fileName: string): string {
  return sessionStorage.getItem(fileName) ?? temporaryUrisByFileName.get(fileName) ?? 'data:,';
}

export const browserPhotoStorage: PhotoStorage = {
  async saveFile(fileName, temporaryUri) {
    const dataUrl = await encodeDataUrl(await fetchBlob(temporaryUri));
    try {
      sessionStorage.setItem(fileName, dataUrl);
    } catch {
      temporaryUrisByFileName.set(fileName, temporaryUri);
    }
  },

  getFileUri,

  listFileNames: () => Object.keys(sessionStorage).filter((key) => key.endsWith('.jpg')),

  deleteFile: (fileName) => sessionStorage.removeItem(fileName),

  async buildUploadBody(fileName) {
    const body = new FormData();
    body.append('file', await fetchBlob(getFileUri(fileName)), fileName);
    return body;
  },
};
