import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import contentModule from '../../content/dist/app/content.data';
import meta from '../../content/dist/version.json';

const DIGEST_KEY = 'dev.contentDigest';

/** Reads the content from the bundler. Edited content keeps its version, so this reinstalls it. */
export async function createDevBundledContent({ keyValueStorage, sqlite }) {
  const response = await fetch(Asset.fromModule(contentModule).uri);
  const text = await response.text();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
  const installedDigest = await keyValueStorage.getItem(DIGEST_KEY);
  if (installedDigest !== null && installedDigest !== digest) {
    const connection = await sqlite.openDatabase('content.db');
    await connection.execAsync('PRAGMA user_version = 0');
    await connection.closeAsync();
  }
  await keyValueStorage.setItem(DIGEST_KEY, digest);
  return { meta, readText: async () => text };
}
