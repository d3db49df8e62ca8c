import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "../device";

export function phoneFiles(folder: Directory): Files {
  // A move changes a File's address, so each call makes its own.
  const fileNamed = (name: string): File => new File(folder, name);
  return {
    list: async () => folder.list().map((entry) => entry.name),
    read: (name) => fileNamed(name).text(),
    async create(name) {
      const file = fileNamed(name);
      file.create({ intermediates: true, overwrite: true });
      // On a full disk a handle throws, where appending with `File.write` can crash iOS.
      const handle = file.open();
      const encoder = new TextEncoder();
      return { append: (text) => handle.writeBytes(encoder.encode(text)), close: async () => handle.close() };
    },
    move: (from, to) => fileNamed(from).move(fileNamed(to), { overwrite: true }),
    remove: async (name) => fileNamed(name).delete(),
  };
}

export function cacheFolder(name: string): Directory {
  return new Directory(Paths.cache, name);
}

export function removeCacheFolder(name: string): void {
  const folder = cacheFolder(name);
  if (folder.exists) folder.delete();
}
