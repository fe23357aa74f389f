import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const DIST_DIRECTORY = path.join(CONTENT_DIRECTORY, 'dist');
