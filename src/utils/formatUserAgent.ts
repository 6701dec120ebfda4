import { APP_NAME } from '../config/identity';

/** Characters outside printable ASCII, and those that end or escape an HTTP comment. */
const INVALID_COMMENT_CHARACTERS = /[^ -~]|[()\\]/g;

/** `Name/version (contact)`, as the databases request. The comment is omitted unless `contact` is a non-empty string. */
export function formatUserAgent(version: string | undefined, contact: unknown): string {
  const product = version ? `${APP_NAME}/${version}` : APP_NAME;
  const comment = typeof contact === 'string' ? contact.replace(INVALID_COMMENT_CHARACTERS, '').trim() : '';
  return comment ? `${product} (${comment})` : product;
}
