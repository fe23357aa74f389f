import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCatalog } from '../../content/useContent.js';
import { Chip } from '../../shared/components/Chip.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { InverseTheme } from '../../shared/theme/InverseTheme.js';
import { radii, shadows, spacing } from '../../shared/theme/tokens.js';
import { useCategoryFilter } from '../hooks/useCategoryFilter.js';

// Memoised, because the header around it renders on every keystroke.
export const CategoryChips = memo(function CategoryChips({ isFloating }) {
  const { t } = useTranslation('map');
  const { localize } = useLocale();
  const { categories } = useCatalog();
  const { categoryIds, toggleCategory, clearCategories } = useCategoryFilter();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="group"
        aria-label={t('categories')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={localize(category, 'name')}
            icon={category.icon}
            isSelected={categoryIds.includes(category.id)}
            onPress={() => toggleCategory(category.id)}
            style={isFloating && styles.floating}
          />
        ))}
      </ScrollView>
      {/* Stays in view, so that a selected chip that has scrolled away is not forgotten. */}
      {categoryIds.length > 0 && (
        <InverseTheme>
          <Chip
            role="button"
            icon="close"
            label={String(categoryIds.length)}
            aria-label={t('clearFilter', { selectedCount: categoryIds.length })}
            onPress={clearCategories}
            style={styles.clear}
          />
        </InverseTheme>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  clear: {
    gap: 2,
    // Overlaps the row's edge, so that chips slide beneath it.
    marginLeft: -radii.chip,
    marginRight: spacing.gap,
    paddingLeft: 10,
    paddingRight: spacing.gap,
  },
  content: {
    gap: spacing.sm,
    paddingLeft: spacing.gap,
    paddingRight: spacing.xl,
    paddingVertical: 10,
  },
  floating: { boxShadow: shadows.floating },
});
