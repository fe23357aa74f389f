import { throttle } from 'es-toolkit/function/throttle';
import { useMemo } from 'react';
import { usePoiSummaries } from '../../content/useContent.js';
import { CardList } from '../../shared/components/CardList.js';
import { EmptyState } from '../../shared/components/EmptyState.js';
import { QueryState } from '../../shared/components/QueryState.js';
import { ScrollContent } from '../../shared/components/ScrollContent.js';
import { SavedRow } from './SavedRow.js';

// The first frame waits for these rows, whose swipe gesture is costly to mount.
const ROWS_PER_SCREEN = 6;
const MIN_DELETE_INTERVAL_MS = 700;

/** Lists the favourite or note rows of `rowsQuery`, each with its poi. */
export function SavedList({ rowsQuery, emptyState, deleteLabel, onDelete }) {
  const rows = rowsQuery.data;
  const poisQuery = usePoiSummaries(useMemo(() => rows?.map((row) => row.object_id), [rows]));
  // The next row moves under the finger, so the second half of a double tap would delete it too.
  const handleDeletePress = useMemo(
    () => throttle(onDelete, MIN_DELETE_INTERVAL_MS, { edges: ['leading'] }),
    [onDelete],
  );

  const incompleteQuery = [rowsQuery, poisQuery].find((query) => !query.data);
  if (incompleteQuery || rows.length === 0) {
    return (
      <ScrollContent>
        {incompleteQuery ? <QueryState query={incompleteQuery} /> : <EmptyState {...emptyState} />}
      </ScrollContent>
    );
  }
  // A row that was just added has no poi in the previous result, but is not unavailable.
  const visibleRows = poisQuery.isPlaceholderData
    ? rows.filter((row) => poisQuery.data.has(row.object_id))
    : rows;
  return (
    <CardList
      items={visibleRows}
      initialNumToRender={ROWS_PER_SCREEN}
      getKey={(row) => row.object_id}
      renderCard={(row) => (
        <SavedRow
          row={row}
          poi={poisQuery.data.get(row.object_id)}
          deleteLabel={deleteLabel}
          onDeletePress={handleDeletePress}
          onSwipe={onDelete}
        />
      )}
    />
  );
}
