import {
  getBOMEncoding,
  isomorphicDecode,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import type { PickedFile } from '../services/files';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { GpxFileError } from './GpxFileError';
import { MAX_FILE_MEGABYTES } from './gpxFormat';
import { GpxParser } from './GpxParser';
import type { FileRefusal, GpxDocument } from './types';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const CHUNK_BYTES = 16 * 1024;
const HEADER_BYTES = 256;

/** zip and gzip, in which trackers export several files, and FIT, which watches write. */
const SIGNATURES: { offset: number; text: string; refusal: FileRefusal }[] = [
  { offset: 0, text: 'PK', refusal: 'archive' },
  { offset: 0, text: '\x1f\x8b', refusal: 'archive' },
  { offset: 8, text: '.FIT', refusal: 'fit' },
];

const SINGLE_BYTE_DECLARATION =
  /^\s*<\?xml[^>]*encoding=["'](iso-8859-(?:[1-9]|1[3-6])|windows-125[0-8]|latin1)["']/i;

function checkSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
    throw new GpxFileError('tooLarge');
  }
}

function checkSignature(header: string): void {
  const signature = SIGNATURES.find(({ offset, text }) =>
    header.startsWith(text, offset),
  );
  if (signature) {
    throw new GpxFileError(signature.refusal);
  }
}

/**
 * Reads `file` by its content, whatever its name.
 * @param onProgress Receives the fraction of the file that has been read.
 * @throws GpxFileError
 */
export async function readGpxDocument(
  file: PickedFile,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<GpxDocument> {
  checkSize(file.sizeBytes);
  const { sizeBytes, readBytes } = await file.openContent();
  checkSize(sizeBytes);
  if (sizeBytes === 0) {
    throw new GpxFileError('empty');
  }
  const headerBytes = await readBytes(0, HEADER_BYTES);
  const header = isomorphicDecode(headerBytes);
  checkSignature(header);

  // XML's order of precedence: the byte order mark, the declaration, then UTF-8.
  const decoder = new TextDecoder(
    getBOMEncoding(headerBytes) ?? SINGLE_BYTE_DECLARATION.exec(header)?.[1],
  );
  const parser = new GpxParser();
  for (let start = 0; start < sizeBytes; start += CHUNK_BYTES) {
    onProgress(start / sizeBytes);
    await slicer.yieldIfDue();
    const bytes = await readBytes(start, start + CHUNK_BYTES);
    parser.writeChunk(decoder.decode(bytes, { stream: true }));
  }
  return parser.finishDocument();
}
