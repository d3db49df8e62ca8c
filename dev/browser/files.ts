import type { Files } from "@/services/device";

type MovableHandle = FileSystemFileHandle & { move(name: string): Promise<void> };

/** A folder of the origin-private file system, standing in for the phone's document directory. */
export function browserFiles(folder: FileSystemDirectoryHandle): Files {
  return {
    list: () => Array.fromAsync(folder.keys()),
    read: async (name) => (await (await folder.getFileHandle(name)).getFile()).text(),
    async create(name) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      const parts: Blob[] = [];
      return {
        append: (text) => parts.push(new Blob([text])),
        async close() {
          await stream.write(new Blob(parts));
          await stream.close();
        },
      };
    },
    move: async (from, to) => ((await folder.getFileHandle(from)) as MovableHandle).move(to),
    remove: (name) => folder.removeEntry(name),
  };
}
