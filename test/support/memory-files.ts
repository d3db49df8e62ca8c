/**
 * Files that are as unsafe as a phone's: a write lands in pieces, and a move deletes its target first.
 * `beforeStep` runs before each thing that the disk does, and may throw to fail it.
 */
export function memoryFiles(disk = new Map(), beforeStep = () => {}) {
  function contentOf(name) {
    if (!disk.has(name)) throw new Error(`No file named ${name}`);
    return disk.get(name);
  }

  return {
    disk,
    async list() {
      beforeStep("list");
      return [...disk.keys()];
    },
    async read(name) {
      beforeStep("read", name);
      return contentOf(name);
    },
    async create(name) {
      beforeStep("create", name);
      disk.set(name, "");
      return {
        append(text) {
          for (const half of [text.slice(0, text.length / 2), text.slice(text.length / 2)]) {
            beforeStep("write", name);
            disk.set(name, contentOf(name) + half);
          }
        },
        close: async () => beforeStep("close", name),
      };
    },
    async move(from, to) {
      beforeStep("delete target", to);
      const content = contentOf(from);
      disk.delete(to);
      beforeStep("move", to);
      disk.set(to, content);
      disk.delete(from);
    },
    async remove(name) {
      beforeStep("remove", name);
      contentOf(name);
      disk.delete(name);
    },
  };
}
