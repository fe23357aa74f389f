import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { SegmentedControl } from '../shared/components/SegmentedControl.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { SavedList } from './components/SavedList.js';
import { useDeleteFavourite, useFavourites } from './hooks/useFavourites.js';
import { useDeleteNote, useNotes } from './hooks/useNotes.js';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation('favourites');
  const [segmentName, setSegmentName] = useState('favourites');
  // The notes are read after the first frame, so that the favourites do not wait behind them.
  const notesQuery = useNotes({ enabled: useDeferredValue(true, false) });
  const segments = {
    favourites: { icon: 'heart-outline', query: useFavourites(), mutation: useDeleteFavourite() },
    notes: { icon: 'create-outline', query: notesQuery, mutation: useDeleteNote() },
  };
  const segment = segments[segmentName];
  // A note can be written without a favourite, and must not look lost.
  const emptyAction =
    notesQuery.data?.length > 0
      ? { label: t('showNotes'), onPress: () => setSegmentName('notes') }
      : { label: t('openMap'), onPress: () => navigation.navigate('MapTab') };

  return (
    <Screen isScrollable={false} header={<BackHeader title={t('title')} />}>
      <SegmentedControl
        label={t('title')}
        options={Object.keys(segments).map((name) => ({ value: name, label: t(`${name}.title`) }))}
        value={segmentName}
        onChange={setSegmentName}
        style={styles.segments}
      />
      <SavedList
        key={segmentName}
        rowsQuery={segment.query}
        deleteLabel={t(`${segmentName}.remove`)}
        onDelete={segment.mutation.mutate}
        emptyState={{
          icon: segment.icon,
          title: t(`${segmentName}.emptyTitle`),
          message: t(`${segmentName}.emptyMessage`),
          action: emptyAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.page, marginBottom: spacing.gap },
});
