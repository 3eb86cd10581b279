import { isAscii } from 'node:buffer';
import { analyse } from 'chardet';
import { waitForIdleEventLoop } from '../lifecycle/waitForIdleEventLoop';

/** Reads a file from its start. It is called once for each pass over the file. */
export type ByteSource = () => AsyncIterable<Buffer>;

const CHUNK_SIZE = 16_384;
const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

/** Yields to the event loop between chunks, so that parsing a large upload delays no other call. */
export function createBufferSource(buffer: Buffer): ByteSource {
  return async function* readChunks() {
    for (let offset = 0; offset < buffer.length; offset += CHUNK_SIZE) {
      await waitForIdleEventLoop();
      yield buffer.subarray(offset, offset + CHUNK_SIZE);
    }
  };
}

/** Spreadsheets in the US save Unicode or Windows-1252. Only non-ASCII bytes tell them apart. */
export async function detectEncoding(source: ByteSource): Promise<string> {
  for await (const chunk of source()) {
    if (!isAscii(chunk)) {
      const match = analyse(chunk).find(({ name }) => UNICODE_ENCODINGS.includes(name));
      return match?.name ?? 'windows-1252';
    }
  }
  return 'UTF-8';
}
