import { useNavigation } from '@react-navigation/native';
import { NoteText } from '../../favourites/components/NoteText.js';
import { createNoteParams, useNote } from '../../favourites/hooks/useNotes.js';
import { ActionRow } from '../../shared/components/ActionRow.js';
import { Card } from '../../shared/components/Card.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';

/** The poi's three actions, and its note below them. */
export function PoiActions({ poi }) {
  const { t } = useTranslation('pois');
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const note = useNote(poi.id).data;

  function openNote() {
    navigation.navigate('Note', createNoteParams(poi));
  }

  const actions = [
    {
      icon: 'map-outline',
      label: t('showOnMap'),
      onPress: () => navigation.navigate('Map', { poiId: poi.id }, { pop: true }),
    },
    { icon: 'navigate-outline', label: t('common:directions'), onPress: () => openDirections(poi) },
    {
      icon: 'create-outline',
      label: t(note ? 'favourites:notes.edit' : 'favourites:notes.add'),
      onPress: openNote,
    },
  ];

  return (
    <>
      <ActionRow actions={actions} />
      {note && (
        <Card accessibilityHint={t('favourites:notes.edit')} onPress={openNote}>
          <NoteText text={note.text} />
        </Card>
      )}
    </>
  );
}
