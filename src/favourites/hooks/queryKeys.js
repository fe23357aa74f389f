/** Favourites include the text of their notes, so a write to a note refetches both lists. */
export const SAVED_KEY = ['saved'];
export const FAVOURITES_KEY = [...SAVED_KEY, 'favourites'];
export const NOTES_KEY = [...SAVED_KEY, 'notes'];
