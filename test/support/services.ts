import { DocumentStore } from "@/services/document-store";
import { memoryFiles } from "./memory-files";
import { MemoryRepository } from "./memory-repository";
import { file } from "./records";

let lastId = 0;

function servicesWith(repository, files) {
  const shared = [];
  return {
    repository,
    files,
    shared,
    sharing: {
      share: async ({ name, parts }) => void shared.push({ name, text: [...parts].join("") }),
      clear: jest.fn(),
    },
    picker: { pick: jest.fn(async () => null), clear: jest.fn() },
    haptics: { tick: jest.fn(), celebrate: jest.fn() },
    region: {
      locale: () => ({ tag: "en-GB", uses24HourClock: true }),
      isTimeZoneStale: jest.fn(),
      restartApp: jest.fn(),
    },
    newId: () => `id-${++lastId}`,
  };
}

export function servicesInMemory(records) {
  const repository = new MemoryRepository();
  repository.importAll(file(records), "replace");
  return servicesWith(repository, memoryFiles());
}

/** With the real document store. */
export function servicesOn(files) {
  return servicesWith(new DocumentStore(files), files);
}

/** Makes the picker return this text, these bytes or this object as JSON. */
export function offerFile(services, content) {
  const bytes = Buffer.from(
    typeof content === "string" || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  services.picker.pick.mockResolvedValueOnce({ size: bytes.length, bytes: async () => bytes });
}
