import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import contentModule from '../../content/dist/app/content.data';
import meta from '../../content/dist/version.json';

/** content.json ships as an asset, so that it is neither part of the bytecode nor read at launch. */
export const bundledContent = {
  meta,

  async readText() {
    const asset = await Asset.fromModule(contentModule).downloadAsync();
    return new File(asset.localUri).text();
  },
};
