import { Zip, ZipDeflate } from 'fflate';
import { Failure } from '../../runtime/failure';
import type { Pace } from '../../runtime/pacer';

const STEP_BYTES = 32 * 1024;
/**
 * fflate does not write Zip64. Past this size its offsets overflow, and the zip could not be read
 * back.
 */
const LARGEST_ZIP_BYTES = 2 ** 32 - 1;

/** Writes a backup's zip piece by piece. Rejects with whatever `append` throws. */
export class ZipWriter {
  /** fflate would catch an error that `append` threw, so pieces wait here to be handed over. */
  private readonly waiting: (Uint8Array | Error)[] = [];
  private readonly zip = new Zip((error, bytes) => this.waiting.push(error ?? bytes));

  constructor(
    private readonly append: (bytes: Uint8Array) => void,
    private readonly pace: Pace,
    private roomBytes = LARGEST_ZIP_BYTES,
  ) {}

  async add(path: string, content: Iterable<Uint8Array>): Promise<void> {
    // By default each entry would set up a table of 2 MB, which takes longer than packing it.
    const entry = new ZipDeflate(path, { level: 1, mem: 1 });
    this.zip.add(entry);
    for (const bytes of content) {
      for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        entry.push(bytes.subarray(at, at + STEP_BYTES));
        this.handOver();
        await this.pace();
      }
    }
    entry.push(new Uint8Array(), true);
  }

  end(): void {
    this.zip.end();
    this.handOver();
  }

  private handOver(): void {
    for (const piece of this.waiting.splice(0)) {
      if (piece instanceof Error) throw piece;
      this.roomBytes -= piece.length;
      if (this.roomBytes < 0) throw new Failure('backup-too-large');
      this.append(piece);
    }
  }
}
