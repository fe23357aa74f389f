// The real photographs and recordings in content/photos and content/recordings.
import path from 'node:path';
import { partition, sortBy } from 'es-toolkit/array';
import { collapseWhitespace } from '../../src/shared/utils/text.js';
import { LANGUAGES } from '../languages.js';
import { describeBrokenReference } from './sourceFields.js';

const PHOTO_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.tif', '.tiff'];
const RECORDING_EXTENSIONS = ['.mp3', '.m4a'];
const CREDIT_EXTENSION = '.txt';
const PHOTO_NAME_RULE = 'Name the photographs of a place <id>.jpg, <id>_2.jpg and so on.';

/** Lists `{ file, name, extension }`; the last two are in lower case. */
function listFiles(reader, directory) {
  return reader.listFileNames(directory).map((fileName) => {
    const { name, ext: extension } = path.parse(fileName.toLowerCase());
    return { file: `${directory}/${fileName}`, name, extension };
  });
}

function readCredit(reader, { file, name }, creditFiles) {
  const creditFile = creditFiles.find((candidate) => candidate.name === name);
  if (!creditFile) {
    const message = `Missing credit. Write it in ${name}${CREDIT_EXTENSION} beside this file.`;
    reader.addFileIssue(file, { message });
    return undefined;
  }
  const text = reader.readText(creditFile.file);
  if (text?.trim() === '') {
    reader.addFileIssue(creditFile.file, {
      message: "The file is empty. Write the author's name.",
    });
  }
  return text && collapseWhitespace(text);
}

/** Lists the media files of `directory`, each with the `credit` in the text file of its name. */
function listCreditedFiles(reader, directory, allowedExtensions) {
  const [creditFiles, mediaFiles] = partition(
    listFiles(reader, directory),
    ({ extension }) => extension === CREDIT_EXTENSION,
  );
  for (const { file, name } of creditFiles) {
    if (!mediaFiles.some((mediaFile) => mediaFile.name === name)) {
      reader.addFileIssue(file, { message: `Unused credit: no media file is named "${name}".` });
    }
  }
  const filesByName = new Map();
  for (const mediaFile of mediaFiles) {
    const { file, name, extension } = mediaFile;
    if (!allowedExtensions.includes(extension)) {
      const message = `Only these file types belong here: ${allowedExtensions.join(', ')}.`;
      reader.addFileIssue(file, { message });
    } else if (filesByName.has(name)) {
      const otherFileName = path.basename(filesByName.get(name).file);
      reader.addFileIssue(file, { message: `Duplicate of ${otherFileName}. Remove one.` });
    } else {
      filesByName.set(name, { ...mediaFile, credit: readCredit(reader, mediaFile, creditFiles) });
    }
  }
  return [...filesByName.values()];
}

/** Lists photos/<place id>[_<number>].<extension> in gallery order. */
function listPhotos(reader, poiIds) {
  const files = listCreditedFiles(reader, 'photos', PHOTO_EXTENSIONS);
  const photos = files.map(({ file, name, credit }) => {
    const [poiId, order = 0] = name.split(/_(\d+)$/);
    if (!poiIds.includes(poiId)) {
      const message = `${describeBrokenReference(poiId, poiIds, 'place')} ${PHOTO_NAME_RULE}`;
      reader.addFileIssue(file, { message });
    }
    return { key: `photos/${name}.webp`, poiId, order: Number(order), file, credit };
  });
  return sortBy(photos, ['order']);
}

/** Lists recordings/<language>/<place or narration id>.<extension>. */
function listRecordings(reader, recordIds) {
  for (const fileName of reader.listFileNames('recordings')) {
    if (!LANGUAGES.includes(fileName)) {
      const message = `Only the directories ${LANGUAGES.join(' and ')} belong here, in lower case.`;
      reader.addFileIssue(`recordings/${fileName}`, { message });
    }
  }
  return LANGUAGES.flatMap((language) => {
    const directory = `recordings/${language}`;
    const files = listCreditedFiles(reader, directory, RECORDING_EXTENSIONS);
    return files.map(({ file, name, extension, credit }) => {
      if (!recordIds.includes(name)) {
        const message = describeBrokenReference(name, recordIds, 'place or narration');
        reader.addFileIssue(file, { message });
      }
      return { key: `${directory}/${name}${extension}`, recordId: name, language, file, credit };
    });
  });
}

/** Reports the issues of the supplied files. Each `file` is relative to the content directory. */
export function readSuppliedMedia(reader, ids) {
  return {
    photos: listPhotos(reader, ids.pois),
    recordings: listRecordings(reader, [...ids.pois, ...ids.narrations]),
  };
}
