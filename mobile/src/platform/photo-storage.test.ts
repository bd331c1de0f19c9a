import { File, Paths } from 'expo-file-system';

import { photoStorage } from './photo-storage';

async function savePhoto() {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('pixels');
  await photoStorage.saveFile('1.jpg', temporaryFile.uri);
}

afterEach(() => photoStorage.listFileNames().forEach(photoStorage.deleteFile));

it('lists no files before the first save', () => {
  expect(photoStorage.listFileNames()).toEqual([]);
});

it('moves a picked photo into the document directory', async () => {
  await savePhoto();

  expect(await new File(Paths.document, 'draft-photos', '1.jpg').text()).toBe('pixels');
});

it('lists a saved file until it is deleted', async () => {
  await savePhoto();
  expect(photoStorage.listFileNames()).toEqual(['1.jpg']);

  photoStorage.deleteFile('1.jpg');
  expect(photoStorage.listFileNames()).toEqual([]);
});

it('describes the file by its URI in the upload body', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  await photoStorage.buildUploadBody('1.jpg');

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: expect.stringMatching(/^file:.*\/draft-photos\/1\.jpg$/),
    name: '1.jpg',
    type: 'image/jpeg',
  });
});
