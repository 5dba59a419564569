const NEWLINE = 10;
const encoder = new TextEncoder();

export const jsonLine = (value: unknown): Uint8Array =>
  encoder.encode(`${JSON.stringify(value)}\n`);

/** The lines of UTF-8 text, trimmed. Each is decoded as it is asked for, so a reader can pause. */
export function* linesOf(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder();
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
    yield decoder.decode(bytes.subarray(start, end)).trim();
    start = end;
  }
}
