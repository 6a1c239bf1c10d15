import { sumBy } from '@fyeka/domain/collections';
import { MAX_UNPACKED_BYTES, MAX_UNPACKED_MEGABYTES } from '@fyeka/domain/listingImport';
import { createRefusal } from '../../core/refusal.js';

const XML_ENTRY = /\.(xml|rels)$/;
// Each entry counts as at least this much, which also bounds the number of entries.
const MIN_ENTRY_BYTES = 16_384;
// How far from the end of the file the archive's directory is searched for.
const ARCHIVE_TAIL_BYTES = 1024;

function getDeclaredByteCount({ compressedSize, uncompressedSize }) {
  return Math.max(compressedSize, uncompressedSize, MIN_ENTRY_BYTES);
}

/** Stops inflating at the first chunk past the size that `entry` declares. */
async function readEntryText(entry) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of entry.stream()) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedSize) break;
  }
  if (byteCount !== entry.uncompressedSize) throw createRefusal('importWorkbookUnreadable');
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Returns a Map from each XML file's path in the .xlsx archive `bytes` to its text. */
export async function unpackWorkbook(bytes) {
  const { Open } = await import('unzipper-esm');
  const { files } = await Open.buffer(bytes, { tailSize: ARCHIVE_TAIL_BYTES });
  const entries = files.filter(
    ({ path, compressedSize }) => XML_ENTRY.test(path) && compressedSize > 0,
  );
  if (sumBy(entries, getDeclaredByteCount) > MAX_UNPACKED_BYTES) {
    throw createRefusal('importUnpackedTooLarge', { maxMegabytes: MAX_UNPACKED_MEGABYTES });
  }

  const xmlByPath = new Map();
  for (const entry of entries) xmlByPath.set(entry.path, await readEntryText(entry));
  return xmlByPath;
}
