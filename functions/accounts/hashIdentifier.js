import { createHash } from 'node:crypto';

/** Returns the document id for an e-mail or IP address, which is not stored as plain text. */
export function hashIdentifier(identifier) {
  return createHash('sha256').update(identifier).digest('hex');
}
