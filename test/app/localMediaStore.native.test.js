import { File, Paths } from 'expo-file-system';
import { createLocalMediaStore } from '../../dev/app/services/localMediaStore';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

function createPhoto() {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('photo bytes');
  return photo;
}

test('upload copies the file into the document directory', async () => {
  const url = await createLocalMediaStore().upload(createPhoto().uri);

  expect(url.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(url).text()).toBe('photo bytes');
});

test('remove deletes an uploaded file', async () => {
  const mediaStore = createLocalMediaStore();
  const url = await mediaStore.upload(createPhoto().uri);

  await mediaStore.remove(url);

  expect(new File(url).exists).toBe(false);
});

test('remove keeps a file outside the store', async () => {
  const photo = createPhoto();

  await createLocalMediaStore().remove(photo.uri);

  expect(photo.exists).toBe(true);
});
