import { QueryScreen } from '../shared/components/QueryScreen.js';
import { NoteForm } from './components/NoteForm.js';
import { useNote } from './hooks/useNotes.js';

/** Its parameters come from `createNoteParams`. */
export function NoteScreen({ route }) {
  const noteQuery = useNote(route.params.object_id);
  if (noteQuery.data === undefined) {
    return <QueryScreen query={noteQuery} />;
  }
  return <NoteForm subject={route.params} note={noteQuery.data} />;
}
