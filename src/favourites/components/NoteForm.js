import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../shared/components/Button.js';
import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { Screen } from '../../shared/components/Screen.js';
import { BackHeader } from '../../shared/components/ScreenHeader.js';
import { TextField } from '../../shared/components/TextField.js';
import { getSaveErrorKey } from '../../shared/database/database.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useDeleteNote, useSaveNote } from '../hooks/useNotes.js';
import { countNoteCharacters, MAX_NOTE_LENGTH, normalizeNoteText } from '../utils/noteText.js';

const MUTATION_META = { hasInlineError: true };

function useDiscardConfirmation(hasUnsavedText) {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discardTitle'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

/** `subject` is `{ object_id, title_pl, title_en }`, and `note` its stored note or null. */
export function NoteForm({ subject, note }) {
  const { t } = useTranslation('favourites');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const storedText = note ? note.text : '';
  const [draft, setDraft] = useState(storedText);
  const saveMutation = useSaveNote(MUTATION_META);
  const deleteMutation = useDeleteNote(MUTATION_META);

  const text = normalizeNoteText(draft);
  const mutation = text === '' ? deleteMutation : saveMutation;
  const characterCount = countNoteCharacters(draft);
  // A restore can join two notes into a longer one, which must stay editable.
  const maximum = Math.max(MAX_NOTE_LENGTH, countNoteCharacters(storedText));
  const excessCount = characterCount - maximum;
  const isSaved = saveMutation.isSuccess || deleteMutation.isSuccess;

  useDiscardConfirmation(text !== storedText && !isSaved);
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function submitNote() {
    if (text === storedText) {
      navigation.goBack();
    } else {
      mutation.mutate(text === '' ? note : { ...subject, text });
    }
  }

  function getErrorMessage() {
    if (excessCount > 0) {
      return t('editor.tooLong', { count: excessCount, maximum });
    }
    return mutation.isError ? t(getSaveErrorKey(mutation.error)) : null;
  }

  return (
    <Screen
      header={<BackHeader title={localize(subject, 'title')} />}
      footer={
        <Button
          label={t(note && text === '' ? 'notes.remove' : 'editor.save')}
          isBusy={mutation.isPending || isSaved}
          disabled={excessCount > 0}
          onPress={submitNote}
        />
      }
    >
      <TextField
        label={t('editor.label')}
        placeholder={t('editor.placeholder')}
        hint={`${characterCount} / ${maximum}`}
        error={getErrorMessage()}
        value={draft}
        onChangeText={setDraft}
        multiline
        autoFocus
        textAlignVertical="top"
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 170 },
});
