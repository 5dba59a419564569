/** The published index has a record on each line, and no JSON string holds a raw line break. */
const BETWEEN_RECORDS = '},\n{';

/**
 * Parses any JSON, and the index as it arrives: one `JSON.parse` of 20,000 records would hold the
 * thread long enough to make a note late.
 */
export class JsonReader {
  private readonly decoder = new TextDecoder();
  private readonly records: unknown[] = [];
  private unparsed = '';

  add(bytes: Uint8Array): void {
    const text = this.decoder.decode(bytes, { stream: true });
    const comma = text.lastIndexOf(BETWEEN_RECORDS) + 1;
    if (comma === 0) {
      this.unparsed += text;
      return;
    }
    this.records.push(...(JSON.parse(`${this.unparsed}${text.slice(0, comma)}]`) as unknown[]));
    this.unparsed = `[${text.slice(comma + 1)}`;
  }

  finish(): unknown {
    const rest: unknown = JSON.parse(this.unparsed);
    return this.records.length > 0 ? this.records.concat(rest) : rest;
  }
}
