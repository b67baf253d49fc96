import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Files that can be made again. Past its size, those least recently read are removed. */
export class DiskCache {
  private readonly held: LRUCache<string, true>;
  private readonly making = new Map<string, Promise<Buffer>>();
  private readonly surveyed: Promise<void>;

  /**
   * `onTrouble` hears of a full or read-only disk, which slows answers and must not stop them.
   * `maxBytes` is for the whole folder, which `writers` processes fill.
   */
  constructor(
    private readonly folder: string,
    maxBytes: number,
    private readonly onTrouble: (error: unknown) => void,
    private readonly writers = 1,
  ) {
    this.held = new LRUCache({
      maxSize: maxBytes,
      noDisposeOnSet: true,
      dispose: (_, name) => void rm(join(folder, name), { force: true }).catch(onTrouble),
    });
    this.surveyed = this.survey().catch(onTrouble);
  }

  /** Counts what earlier runs left. */
  private async survey(): Promise<void> {
    await mkdir(this.folder, { recursive: true });
    for (const name of await readdir(this.folder)) {
      const file = await stat(join(this.folder, name)).catch(() => null);
      if (file) this.held.set(name, true, { size: file.size || 1 });
    }
  }

  private async keep(name: string, bytes: Buffer): Promise<void> {
    await this.surveyed;
    // Another server may share the folder, and must never read half a file.
    const draft = join(this.folder, randomUUID());
    try {
      await writeFile(draft, bytes);
      await rename(draft, join(this.folder, name));
      // The other writers add as much unseen, so each makes room for all.
      this.held.set(name, true, { size: bytes.length * this.writers });
    } catch (error) {
      this.onTrouble(error);
      await rm(draft, { force: true }).catch(this.onTrouble);
    }
  }

  /** Requests that miss at the same time share one call of `make`. */
  async read(name: string, make: () => Promise<Buffer>): Promise<Buffer> {
    this.held.get(name);
    const kept = await readFile(join(this.folder, name)).catch(() => null);
    if (kept) return kept;
    const making =
      this.making.get(name) ??
      make()
        .then((bytes) => this.keep(name, bytes).then(() => bytes))
        .finally(() => this.making.delete(name));
    this.making.set(name, making);
    return making;
  }
}
