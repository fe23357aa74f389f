import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const LANGUAGES = ['pl', 'en'];

const PHOTO_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.tif', '.tiff'];
const RECORDING_EXTENSIONS = ['.mp3', '.m4a'];
const CREDIT_EXTENSION = '.txt';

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
    throw new Error(`${filePath}: missing credit; write it in ${creditFileName} beside the file`);
  }
  return credit.trim().replace(/\s+/g, ' ');
}

function listCreditedFiles(directory, allowedExtensions) {
  const filesByName = new Map();
  for (const fileName of listFileNames(directory)) {
    const filePath = path.join(directory, fileName);
    const { name, ext: extension } = path.parse(fileName.toLowerCase());
    if (!allowedExtensions.includes(extension)) {
      throw new Error(`${filePath}: unsupported type; expected ${allowedExtensions.join(', ')}`);
    }
    if (filesByName.has(name)) {
      throw new Error(`${filePath}: same base name as ${filesByName.get(name).filePath}`);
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
        throw new Error(`${filePath}: unknown place id "${poiId}"`);
      }
      const order = Number(name.slice(poiId.length + 1));
      return { key: `photos/${name}.webp`, poiId, order, filePath, credit };
    })
    .sort((first, second) => first.order - second.order);
}

/** Lists content/recordings/<language>/<place or story id>.<extension>. */
export function listRecordings(contentDirectory, recordIds) {
  const directory = path.join(contentDirectory, 'recordings');
  const misplacedName = listFileNames(directory).find((name) => !LANGUAGES.includes(name));
  if (misplacedName) {
    const filePath = path.join(directory, misplacedName);
    throw new Error(`${filePath}: expected a file in the pl or en subdirectory`);
  }
  return LANGUAGES.flatMap((language) =>
    listCreditedFiles(path.join(directory, language), RECORDING_EXTENSIONS).map(
      ({ filePath, name, extension, credit }) => {
        if (!recordIds.includes(name)) {
          throw new Error(`${filePath}: unknown place or story id "${name}"`);
        }
        const key = `recordings/${language}/${name}${extension}`;
        return { key, recordId: name, language, filePath, credit };
      },
    ),
  );
}
