import { orderBy } from 'es-toolkit/array/orderBy';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../content/useContent.js';
import { CardList } from '../shared/components/CardList.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { Screen } from '../shared/components/Screen.js';
import { LargeHeader } from '../shared/components/ScreenHeader.js';
import { ScrollContent } from '../shared/components/ScrollContent.js';
import { Text } from '../shared/components/Text.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { spacing } from '../shared/theme/tokens.js';
import { CruiseCard } from './components/CruiseCard.js';
import { OperatorCard } from './components/OperatorCard.js';
import { SeasonBadge } from './components/SeasonBadge.js';

const CARDS_PER_SCREEN = 3;

function CruiseList() {
  const { t } = useTranslation('cruises');
  const { cruises } = useCatalog();
  const orderedCruises = orderBy(cruises, [(cruise) => cruise.duration_min ?? 0], ['desc']);
  const [mainCruise] = orderedCruises;

  if (!mainCruise) {
    return (
      <ScrollContent>
        <EmptyState icon="boat-outline" title={t('empty.title')} message={t('empty.message')} />
      </ScrollContent>
    );
  }
  return (
    <CardList
      initialNumToRender={CARDS_PER_SCREEN}
      items={orderedCruises}
      renderCard={(cruise) => <CruiseCard cruise={cruise} />}
      ListHeaderComponent={
        <View style={styles.introduction}>
          <Text color="muted">{t('introduction')}</Text>
          <SeasonBadge cruise={mainCruise} />
        </View>
      }
      ListFooterComponent={<OperatorCard cruise={mainCruise} style={styles.operator} />}
    />
  );
}

export function CruisesScreen() {
  const { t } = useTranslation('cruises');
  return (
    <Screen isScrollable={false} header={<LargeHeader eyebrow={t('tagline')} title={t('title')} />}>
      <CruiseList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingBottom: spacing.page },
  operator: { marginTop: spacing.gap },
});
