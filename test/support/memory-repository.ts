import { WorkspaceRepository } from "@/services/repository";

export class MemoryRepository extends WorkspaceRepository {
  async open() {
    return "ready";
  }

  async flush() {
    return true;
  }

  adopt(next) {
    this.current = next;
  }
}
