import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoiRow } from '../../pois/components/PoiRow.js';
import { Card } from '../../shared/components/Card.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createNoteParams } from '../hooks/useNotes.js';
import { NoteText } from './NoteText.js';
import { SwipeToDelete } from './SwipeToDelete.js';

/** A favourite's or note's `row`. `poi` is missing if a content update removed it. */
export const SavedRow = memo(function SavedRow({ row, poi, deleteLabel, onDeletePress, onSwipe }) {
  const { t } = useTranslation('favourites');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const subject = poi ?? { ...row, id: row.object_id };
  const title = localize(subject, 'title');

  return (
    <SwipeToDelete onDelete={(onError) => onSwipe(row, { onError })}>
      {(isSwiping) => (
        <Card isFlush testID={`saved-${row.object_id}`}>
          <View style={styles.header}>
            {poi ? (
              <PoiRow poi={poi} trailing={null} disabled={isSwiping} style={styles.poiRow} />
            ) : (
              <ListRow
                title={title}
                subtitle={t('common:unavailable.title')}
                leading={<IconTile icon="archive-outline" hue="slate" size={56} />}
                style={styles.poiRow}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="muted"
              disabled={isSwiping}
              label={`${deleteLabel}: ${title}`}
              onPress={() => onDeletePress(row)}
            />
          </View>
          {Boolean(row.text) && (
            <Touchable
              disabled={isSwiping}
              accessibilityHint={t('notes.edit')}
              onPress={() => navigation.navigate('Note', createNoteParams(subject))}
              style={styles.note}
            >
              <NoteText text={row.text} numberOfLines={4} />
            </Touchable>
          )}
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  poiRow: { flex: 1, paddingLeft: spacing.gap, paddingRight: 0 },
  note: { justifyContent: 'center', paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
