// Files live in the document directory, which the system never purges. iOS moves it, so only names are remembered.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore } from '@/state/ports';

const folder = (): Directory => new Directory(Paths.document, 'media');
const stored = (name: string): File => new File(folder(), name);
/** Holds a file while it is written, and later the copy that is shared. */
const scratch = (name: string): Directory => new Directory(Paths.cache, 'media', name);

function made(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileStore = {
  names: async () =>
    made(folder())
      .list()
      .map(({ name }) => name),

  async write(name, bytes) {
    try {
      const draft = new File(made(scratch(name)), 'draft');
      draft.write(bytes);
      await draft.move(new File(made(folder()), name), { overwrite: true });
    } finally {
      deleteIfThere(scratch(name));
    }
  },

  async remove(name) {
    deleteIfThere(scratch(name));
    deleteIfThere(stored(name));
  },

  address: async (name) => stored(name).uri,
  base64: (name) => stored(name).base64(),
  formPart: async (name) => ({ uri: stored(name).uri, name: 'file', type: 'application/octet-stream' }),

  async share(name, { name: copyName, type }) {
    const copy = new File(made(scratch(name)), copyName);
    await stored(name).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: type });
  },
};
