import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CONTENT_DIRECTORY } from './paths.js';

const indexPath = path.join(CONTENT_DIRECTORY, 'illustrations/index.js');

export const { SCENES = {}, DIAGRAMS = {} } = existsSync(indexPath)
  ? await import(pathToFileURL(indexPath))
  : {};
