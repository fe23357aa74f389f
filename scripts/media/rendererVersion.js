import { readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize } from 'es-toolkit/function';
import { calculateMd5 } from './fileCache.js';
import { PROJECT_DIRECTORY } from './paths.js';

const PICTURE_RENDERER = {
  modules: ['renderPicture.js'],
  packages: [
    'sharp',
    '@resvg/resvg-js',
    '@expo-google-fonts/inter',
    '@react-native-vector-icons/ionicons',
  ],
};

const RENDERERS = {
  svg: PICTURE_RENDERER,
  photo: PICTURE_RENDERER,
  narration: {
    modules: ['speech/synthesizeNarration.js', 'speech/englishPhonemes.js'],
    packages: ['@echogarden/espeak-ng-emscripten', 'wasm-media-encoders'],
  },
};

/** Hashes the code that renders jobs of `type`, so that a change to it invalidates the cache. */
export const getRendererVersion = memoize((type) => {
  const { modules, packages } = RENDERERS[type];
  const filePaths = [
    ...modules.map((name) => path.join(import.meta.dirname, name)),
    ...packages.map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'package.json')),
  ];
  return calculateMd5(Buffer.concat(filePaths.map((filePath) => readFileSync(filePath))));
});
