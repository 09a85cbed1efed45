import { Inflate } from 'pako';

import { yieldToEventLoop } from '../../utils/async';

import { ReportFileError } from './ReportFileError';

export const MAX_REPORT_BYTES = 100_000_000;

const COMPRESSED_CHUNK_BYTES = 32 * 1024;
const TEXT_CHUNK_BYTES = 512 * 1024;

export function assertReportSize(byteCount) {
  if (byteCount > MAX_REPORT_BYTES) {
    throw new ReportFileError('The file holds more than 100 MB of text. Split it and try again.');
  }
}

function splitIntoChunks(bytes, chunkSize) {
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}

async function inflateChunks(bytes, signal) {
  const outputChunks = [];
  let byteCount = 0;
  let inflater = null;
  for (const [index, chunk] of splitIntoChunks(bytes, COMPRESSED_CHUNK_BYTES).entries()) {
    if (index > 0) await yieldToEventLoop(signal);
    // pako continues into the next gzip member only if it starts inside the same chunk.
    if (!inflater || inflater.ended) {
      inflater = new Inflate({ chunkSize: TEXT_CHUNK_BYTES / 4 });
      inflater.onData = (outputChunk) => {
        byteCount += outputChunk.length;
        assertReportSize(byteCount);
        outputChunks.push(outputChunk);
      };
    }
    if (!inflater.push(chunk)) break;
  }
  if (inflater.err || !inflater.ended) {
    throw new ReportFileError('The file is damaged or incomplete. Download it again.');
  }
  return outputChunks;
}

/** Returns the text of a gzip or plain UTF-8 report. The bytes decide which, not the file name. */
export async function decodeReport(bytes, { signal } = {}) {
  assertReportSize(bytes.length);
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const chunks = isGzip
    ? await inflateChunks(bytes, signal)
    : splitIntoChunks(bytes, TEXT_CHUNK_BYTES);

  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (const [index, chunk] of chunks.entries()) {
    if (index > 0) await yieldToEventLoop(signal);
    try {
      text += decoder.decode(chunk, { stream: index < chunks.length - 1 });
    } catch {
      throw new ReportFileError(
        'The file is binary or its encoding isn’t UTF-8. Choose the report as Apple sent it, or save it as “CSV UTF-8”.',
      );
    }
  }
  return text;
}
