import { round } from 'es-toolkit/math/round';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PoiRow } from '../../pois/components/PoiRow.js';
import { EmptyState } from '../../shared/components/EmptyState.js';
import { Notice } from '../../shared/components/Notice.js';
import { Text } from '../../shared/components/Text.js';
import { TextLink } from '../../shared/components/TextLink.js';
import { VirtualList } from '../../shared/components/VirtualList.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useEnableLocation } from '../../shared/location/useLocation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { calculateDistanceMeters, roundApproximateMeters } from '../../shared/utils/geo.js';
import { useCategoryFilter } from '../hooks/useCategoryFilter.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';
import { useSearchResults } from '../hooks/useSearchResults.js';

const MIN_METERS_FOR_WHOLE_KILOMETERS = 5000;

function DistanceLabel({ poi, origin, isOriginApproximate }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useLocale();
  const meters = calculateDistanceMeters(origin, poi);
  const roundedMeters =
    meters < MIN_METERS_FOR_WHOLE_KILOMETERS ? roundApproximateMeters(meters) : round(meters, -3);
  const approximateText =
    roundedMeters === 0
      ? t('list.nearby')
      : t('list.approximateDistance', { distance: formatDistance(roundedMeters) });
  return (
    <Text variant="label" color="accentText" maxFontSizeMultiplier={1.3}>
      {isOriginApproximate || poi.is_approximate ? approximateText : formatDistance(meters)}
    </Text>
  );
}

// Memoised, because most rows outlast a keystroke.
const ResultRow = memo(function ResultRow({ poi, origin, isOriginApproximate, opensOnMap }) {
  const { showPoi } = useMapActions();

  function showOnMap() {
    Keyboard.dismiss();
    showPoi(poi.id);
  }

  return (
    <PoiRow
      poi={poi}
      testID={`result-${poi.id}`}
      trailing={
        origin ? (
          <DistanceLabel poi={poi} origin={origin} isOriginApproximate={isOriginApproximate} />
        ) : undefined
      }
      style={styles.row}
      {...(opensOnMap && { onPress: showOnMap })}
    />
  );
});

function ResultSummary({ count, isByDistance }) {
  const { t } = useTranslation('map');
  const { canRequest, enableLocation } = useEnableLocation();
  if (count === 0) return null;
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="muted" aria-live="polite">
        {t(isByDistance ? 'list.countByDistance' : 'list.count', { count })}
      </Text>
      {canRequest && <TextLink label={t('list.sortByDistance')} onPress={enableLocation} />}
    </View>
  );
}

function NoResults({ isFiltered }) {
  const { t } = useTranslation('map');
  const { clearCategories } = useCategoryFilter();
  return (
    <EmptyState
      icon="search"
      title={t('list.emptyTitle')}
      message={t(isFiltered ? 'list.emptyFilteredMessage' : 'list.emptyMessage')}
      action={isFiltered && { label: t('list.searchEverywhere'), onPress: clearCategories }}
    />
  );
}

function MapFailureNotice({ onRetry }) {
  const { t } = useTranslation('map');
  const { isAvailable } = useServices().map;
  return (
    <Notice
      tone="warning"
      title={t('failure.title')}
      message={t('failure.message')}
      action={isAvailable && { label: t('common:retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

/** The pois that match the session's query and categories, nearest first if there is a fix. */
export function PoiList({ searchIndex, hasMap, onRetryMap }) {
  const { t } = useTranslation('map');
  const query = useMapState((state) => state.query);
  const { categoryIds } = useCategoryFilter();
  const opensOnMap = useMapState((state) => hasMap && state.view === 'search');
  const { pois, origin, originName } = useSearchResults(searchIndex, { query, categoryIds });
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, categoryIds]);

  return (
    <VirtualList
      ref={listRef}
      testID="poi-list"
      data={pois}
      keyExtractor={(poi) => poi.id}
      renderItem={({ item }) => (
        <ResultRow
          poi={item}
          origin={origin}
          isOriginApproximate={Boolean(originName)}
          opensOnMap={opensOnMap}
        />
      )}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {!hasMap && query === '' && <MapFailureNotice onRetry={onRetryMap} />}
          {originName ? (
            <Notice
              icon="location-outline"
              message={t('list.noneAtOrigin', { originName })}
              style={styles.notice}
            />
          ) : (
            <ResultSummary count={pois.length} isByDistance={origin !== null} />
          )}
        </>
      }
      ListEmptyComponent={<NoResults isFiltered={categoryIds.length > 0} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  notice: { marginHorizontal: spacing.gap, marginBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
});
