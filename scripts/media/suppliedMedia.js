import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from '../content/ContentError.js';
import { LANGUAGES } from '../languages.js';
import { PROJECT_DIRECTORY } from '../paths.js';

const PHOTO_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.tif', '.tiff'];
const RECORDING_EXTENSIONS = ['.mp3', '.m4a'];
const CREDIT_EXTENSION = '.txt';

function createFileError(filePath, message) {
  return new ContentError([{ file: path.relative(PROJECT_DIRECTORY, filePath), message }]);
}

function isMediaFileName(fileName) {
  const isCredit = path.extname(fileName).toLowerCase() === CREDIT_EXTENSION;
  return !isCredit && !fileName.startsWith('.') && !['README.md', 'Thumbs.db'].includes(fileName);
}

function listFileNames(directory) {
  return existsSync(directory) ? readdirSync(directory).filter(isMediaFileName) : [];
}

function readCredit(filePath) {
  const { dir: directory, name } = path.parse(filePath);
  const creditFileName = `${name}${CREDIT_EXTENSION}`;
  const actualFileName = readdirSync(directory).find(
    (fileName) => fileName.toLowerCase() === creditFileName.toLowerCase(),
  );
  const credit = actualFileName && readFileSync(path.join(directory, actualFileName), 'utf8');
  if (!credit?.trim()) {
    throw createFileError(
      filePath,
      `missing credit; write it in ${creditFileName} beside the file`,
    );
  }
  return credit.trim().replace(/\s+/g, ' ');
}

function listCreditedFiles(directory, allowedExtensions) {
  const filesByName = new Map();
  for (const fileName of listFileNames(directory)) {
    const filePath = path.join(directory, fileName);
    const { name, ext: extension } = path.parse(fileName.toLowerCase());
    if (!allowedExtensions.includes(extension)) {
      throw createFileError(filePath, `unsupported type; expected ${allowedExtensions.join(', ')}`);
    }
    if (filesByName.has(name)) {
      throw createFileError(
        filePath,
        `same base name as ${path.basename(filesByName.get(name).filePath)}`,
      );
    }
    filesByName.set(name, { filePath, name, extension, credit: readCredit(filePath) });
  }
  return [...filesByName.values()];
}

/** Lists content/photos/<place id>[_<number>].<extension> in gallery order. */
export function listPhotos(contentDirectory, poiIds) {
  return listCreditedFiles(path.join(contentDirectory, 'photos'), PHOTO_EXTENSIONS)
    .map(({ filePath, name, credit }) => {
      const poiId = name.replace(/_\d+$/, '');
      if (!poiIds.includes(poiId)) {
        throw createFileError(filePath, `unknown place id "${poiId}"`);
      }
      const order = Number(name.slice(poiId.length + 1));
      return { key: `photos/${name}.webp`, poiId, order, filePath, credit };
    })
    .sort((first, second) => first.order - second.order);
}

/** Lists content/recordings/<language>/<place or narration id>.<extension>. */
export function listRecordings(contentDirectory, recordIds) {
  const directory = path.join(contentDirectory, 'recordings');
  const misplacedName = listFileNames(directory).find((name) => !LANGUAGES.includes(name));
  if (misplacedName) {
    const filePath = path.join(directory, misplacedName);
    throw createFileError(filePath, 'expected a file in the pl or en subdirectory');
  }
  return LANGUAGES.flatMap((language) =>
    listCreditedFiles(path.join(directory, language), RECORDING_EXTENSIONS).map(
      ({ filePath, name, extension, credit }) => {
        if (!recordIds.includes(name)) {
          throw createFileError(filePath, `unknown place or story id "${name}"`);
        }
        const key = `recordings/${language}/${name}${extension}`;
        return { key, recordId: name, language, filePath, credit };
      },
    ),
  );
}
