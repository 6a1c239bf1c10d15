import { normalizeCode } from '@fyeka/domain/text';
import { deriveId } from '../../core/ids.js';

/** Returns the path of the document that marks the `reference` of incoming money as used. */
export function getBankReferencePath(reference) {
  return `bankReferences/${deriveId(normalizeCode(reference))}`;
}
