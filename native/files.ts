import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import { OFFLINE_FOLDER } from '@/common/offlineFolder';
import type { FileService } from '@/services/files';

const root = new Directory(Paths.document, OFFLINE_FOLDER, 'files');

/** Joined by hand, since `File` would escape the braces of a tile template. */
function urlOf(path: string): string {
  return `${root.uri.replace(/\/$/, '')}/${path}`;
}

function fileWithFolders(path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileService = {
  urlOf,

  async sizeOf(path) {
    const file = new File(root, path);
    return file.exists ? file.size : null;
  },

  async list(folder) {
    const directory = new Directory(root, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  read: async (path) => new File(root, path).bytes(),

  write: async (path, contents) => fileWithFolders(path).write(contents),

  // Through a handle: on iOS, `write` with `append` crashes on a full disk instead of throwing.
  async append(path, bytes) {
    const file = fileWithFolders(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  move: async (from, to) => new File(root, from).move(fileWithFolders(to), { overwrite: true }),

  async remove(path) {
    const { exists, isDirectory } = Paths.info(urlOf(path));
    if (!exists) return;
    const entry = isDirectory ? new Directory(root, path) : new File(root, path);
    entry.delete();
  },

  // The legacy call hashes on another thread, where `File.md5` would hold JavaScript.
  async md5(path) {
    const info = await getInfoAsync(urlOf(path), { md5: true });
    if (!info.exists || !info.md5) throw new Error(`There is no file ${path}.`);
    return info.md5;
  },

  // The legacy call counts the space that iOS would clear for us, as the phone's Settings does.
  freeBytes: getFreeDiskStorageAsync,
};
