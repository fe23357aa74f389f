import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
