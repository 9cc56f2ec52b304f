import { getInfoAsync } from 'expo-file-system/legacy';
import { files } from '../files';

// These run on the in-memory native module that expo-file-system ships for Jest.

it('makes the folders that a file needs', async () => {
  await files.write('new/deep/tile.pbf', new Uint8Array([1, 2]));

  expect([...(await files.read('new/deep/tile.pbf'))]).toEqual([1, 2]);
});

it('appends to the bytes already there', async () => {
  await files.append('packs/hood.part', new Uint8Array([1]));
  await files.append('packs/hood.part', new Uint8Array([2]));

  expect([...(await files.read('packs/hood.part'))]).toEqual([1, 2]);
});

it('gives no size for a missing file', async () => {
  expect(await files.sizeOf('missing')).toBeNull();
});

it('lists nothing in a missing folder', async () => {
  expect(await files.list('missing')).toEqual([]);
});

it('lists files and folders by name', async () => {
  await files.write('listed/file', 'a');
  await files.write('listed/folder/file', 'a');

  expect((await files.list('listed')).sort()).toEqual(['file', 'folder']);
});

it('replaces the file that it moves onto', async () => {
  await files.write('moved/old', new Uint8Array([1]));
  await files.write('moved/new', new Uint8Array([2]));

  await files.move('moved/new', 'moved/old');

  expect([...(await files.read('moved/old'))]).toEqual([2]);
});

it.each(['removed', 'removed/file'])('removes %s', async (path) => {
  await files.write('removed/file', 'a');

  await files.remove(path);

  expect(await files.sizeOf('removed/file')).toBeNull();
});

it('takes removing a missing file as done', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

it('leaves the placeholders in a tile address', () => {
  expect(files.urlOf('tiles/{z}/{x}/{y}.pbf')).toMatch(
    /^file:.*\/offline\/files\/tiles\/{z}\/{x}\/{y}\.pbf$/,
  );
});

it('refuses to hash a missing file', async () => {
  getInfoAsync.mockResolvedValueOnce({ exists: false });

  await expect(files.md5('missing')).rejects.toThrow('There is no file missing.');
});
