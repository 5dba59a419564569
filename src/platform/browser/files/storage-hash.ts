import { hexOf } from '../../hex';

/** Chromium's `digest` holds the calling thread, for a sound pack long enough to delay notes. */
const PIECE_BYTES = 5 * 1024 * 1024;

// Asks for piece after piece, and answers an empty one with the digest.
const WORKER_SOURCE = `
const pieces = [];
onmessage = ({ data: piece }) => {
  pieces.push(piece);
  if (piece.length > 0) return postMessage('more');
  new Blob(pieces).arrayBuffer()
    .then((whole) => crypto.subtle.digest('SHA-256', whole))
    .then((digest) => postMessage(digest), reportError);
};`;

function digestInWorker(bytes: Uint8Array): Promise<ArrayBuffer> {
  const url = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  const worker = new Worker(url);
  let sentBytes = 0;
  function sendPiece(): void {
    const piece = bytes.slice(sentBytes, (sentBytes += PIECE_BYTES));
    worker.postMessage(piece, [piece.buffer]);
  }

  return new Promise<ArrayBuffer>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ArrayBuffer | 'more'>) =>
      data === 'more' ? sendPiece() : resolve(data);
    worker.onerror = ({ message }) => reject(new Error(message));
    sendPiece();
  }).finally(() => {
    worker.terminate();
    URL.revokeObjectURL(url);
  });
}

export async function sha256(bytes: Uint8Array): Promise<string> {
  const digest = await (bytes.length > PIECE_BYTES
    ? digestInWorker(bytes)
    : crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>));
  return hexOf(digest);
}
