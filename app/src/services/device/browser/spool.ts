import { uuid } from '../random';
import { mediaDatabase } from './mediaDatabase';

const IN_MEMORY_BYTES = 4 * 1024 * 1024;

/** Builds a Blob piece by piece. One that is read back from IndexedDB lies on disk, so memory does not grow with it. */
export class Spool {
  private readonly name = [Date.now(), uuid()] as const;
  private readonly pieces: Blob[] = [];
  private bytes = 0;

  async add(bytes: Uint8Array): Promise<void> {
    const piece = new Blob([bytes as Uint8Array<ArrayBuffer>]);
    this.bytes += piece.size;
    this.pieces.push(
      this.bytes > IN_MEMORY_BYTES
        ? // Safari's private windows store no Blob.
          await this.onDisk(piece).catch(() => piece)
        : piece,
    );
  }

  /** It can be read until `drop`. */
  whole(type?: string): Blob {
    return new Blob(this.pieces, { type });
  }

  async drop(): Promise<void> {
    if (this.bytes <= IN_MEMORY_BYTES) return;
    const own = IDBKeyRange.bound([...this.name], [...this.name, Infinity]);
    await (await mediaDatabase()).delete('pieces', own);
  }

  private async onDisk(piece: Blob): Promise<Blob> {
    const db = await mediaDatabase();
    const key = await db.put('pieces', piece, [
      ...this.name,
      this.pieces.length,
    ]);
    return (await db.get('pieces', key)) ?? piece;
  }
}
