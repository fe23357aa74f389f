import * as v from 'valibot';
import { fetchJson } from '../shared/utils/http.js';
import { CONTENT_SCHEMA_VERSION, contentMetaSchema } from './contentSchema.js';

const MAX_CONTENT_BYTES = 20_000_000;

// Only these two fields are certain to exist in a later schema.
const versionFileSchema = v.pick(contentMetaSchema, ['schema_version', 'version']);

/** Returns the static host's URL without a trailing slash. */
export function getContentHostUrl({ contentHostUrl = '' }) {
  return contentHostUrl.replace(/\/+$/, '');
}

/**
 * Installs the host's content if it is newer. Resolves with 'current', 'updated' or, when this
 * release cannot read its schema, 'unsupported'. A rejection leaves the content as it was.
 */
export async function updateContent({ fetch, hostUrl, content, timeoutMs, signal }) {
  const options = { headers: { 'Cache-Control': 'no-cache' }, timeoutMs, signal };
  const versionFile = await fetchJson(fetch, `${hostUrl}/version.json`, options);
  const { version, schema_version: schemaVersion } = v.parse(versionFileSchema, versionFile);
  if (version <= content.store.getState().catalog.meta.version) return 'current';
  if (schemaVersion !== CONTENT_SCHEMA_VERSION) return 'unsupported';

  const document = await fetchJson(fetch, `${hostUrl}/content.json`, {
    ...options,
    maxBytes: MAX_CONTENT_BYTES,
  });
  if (!(await content.installUpdate(document))) {
    throw new Error(`version.json announces version ${version}, but content.json is not newer`);
  }
  return 'updated';
}
