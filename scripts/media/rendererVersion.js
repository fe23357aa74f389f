import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize } from 'es-toolkit/function';
import { CONTENT_DIRECTORY, PROJECT_DIRECTORY } from '../paths.js';
import { calculateMd5 } from './fileCache.js';

const PICTURE_RENDERER = {
  modules: ['renderPicture.js', 'fontOptions.js'],
  packages: [
    'sharp',
    '@resvg/resvg-js',
    '@expo-google-fonts/inter',
    '@react-native-vector-icons/ionicons',
  ],
};

const ILLUSTRATION_DIRECTORY = path.join(CONTENT_DIRECTORY, 'illustrations');

// Hashing the code of all illustrations is much faster than running it to hash the SVG.
const ILLUSTRATION_MODULES = readdirSync(ILLUSTRATION_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.js'))
  .sort()
  .map((name) => path.join(ILLUSTRATION_DIRECTORY, name));

const RENDERERS = {
  illustration: {
    ...PICTURE_RENDERER,
    modules: [...PICTURE_RENDERER.modules, ...ILLUSTRATION_MODULES],
  },
  mapImage: {
    ...PICTURE_RENDERER,
    modules: ['map/renderMapImage.js', 'fontOptions.js', '../../src/shared/map/mapStyle.js'],
  },
  svg: PICTURE_RENDERER,
  photo: PICTURE_RENDERER,
  narration: {
    modules: ['speech/synthesizeNarration.js', 'speech/englishPhonemes.js', 'speech/espeak.js'],
    packages: ['@echogarden/espeak-ng-emscripten', 'wasm-media-encoders'],
  },
};

/** Hashes the code that renders jobs of `type`, so that a change to it invalidates the cache. */
export const getRendererVersion = memoize((type) => {
  const { modules, packages } = RENDERERS[type];
  const filePaths = [
    ...modules.map((name) => path.resolve(import.meta.dirname, name)),
    ...packages.map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'package.json')),
  ];
  return calculateMd5(Buffer.concat(filePaths.map((filePath) => readFileSync(filePath))));
});
