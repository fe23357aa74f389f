import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSummaries } from '../content/useContent.js';
import { Button } from '../shared/components/Button.js';
import { CardList } from '../shared/components/CardList.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { QueryState } from '../shared/components/QueryState.js';
import { Screen } from '../shared/components/Screen.js';
import { LargeHeader } from '../shared/components/ScreenHeader.js';
import { SegmentedControl } from '../shared/components/SegmentedControl.js';
import { Text } from '../shared/components/Text.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { TrailCard } from './components/TrailCard.js';
import { selectTrails } from './utils/trailList.js';

const TYPE_FILTERS = ['all', 'water', 'land'];

export function TrailsScreen() {
  const { t } = useTranslation('trails');
  const trailsQuery = useSummaries('trails');
  const [type, setType] = useState('all');
  const [direction, setDirection] = useState('asc');
  const trails = trailsQuery.data && selectTrails(trailsQuery.data, { type, direction });

  return (
    <Screen
      isScrollable={!trails}
      header={<LargeHeader eyebrow={t('tagline')} title={t('title')} />}
    >
      {trails ? (
        <CardList
          items={trails}
          renderCard={(trail) => <TrailCard trail={trail} />}
          ListHeaderComponent={
            <>
              <SegmentedControl
                label={t('filters.label')}
                options={TYPE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                value={type}
                onChange={setType}
              />
              <View style={styles.summary}>
                <Text color="muted">{t('trailCount', { count: trails.length })}</Text>
                <Button
                  variant="plain"
                  icon="swap-vertical"
                  label={t(`sort.${direction}`)}
                  onPress={() => setDirection(direction === 'asc' ? 'desc' : 'asc')}
                  style={styles.sort}
                />
              </View>
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="trail-sign-outline"
              title={t('empty.title')}
              message={t(type === 'all' ? 'empty.message' : 'empty.filteredMessage')}
            />
          }
        />
      ) : (
        <QueryState query={trailsQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  sort: { flexShrink: 1, paddingHorizontal: 0 },
});
