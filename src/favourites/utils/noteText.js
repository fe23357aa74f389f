export const MAX_NOTE_LENGTH = 1000;

/** Returns the text to store. An empty result means that the note is deleted. */
export function normalizeNoteText(text) {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

/** Counts code points, so that an emoji outside the basic plane is one character. */
export function countNoteCharacters(text) {
  return [...normalizeNoteText(text)].length;
}
