import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../shared/components/BackButton.js';
import { FocusedStatusBar } from '../../shared/components/FocusedStatusBar.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { useIsNarrowLayout } from '../../shared/components/useIsNarrowLayout.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing, THEMES } from '../../shared/theme/tokens.js';
import { ThemeContext, useTheme } from '../../shared/theme/useTheme.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';
import { CategoryChips } from './CategoryChips.js';
import { SearchField } from './SearchField.js';
import { TilesBanner } from './TilesBanner.js';
import { TrailToggle } from './TrailToggle.js';

/** The chips and banners. They make room for the sheet, or a small phone would show no map. */
function MapControls({ baseLayer, isOverMap }) {
  const hasSelection = useMapState((state) => state.selection !== null);
  const isNarrow = useIsNarrowLayout();
  if (hasSelection && isNarrow) return null;
  return (
    <FontScaleLimit>
      <CategoryChips isFloating={isOverMap} />
      {isOverMap && !hasSelection && (
        <>
          <TilesBanner baseLayer={baseLayer} />
          <TrailToggle />
        </>
      )}
    </FontScaleLimit>
  );
}

/** The controls above the map or the list. Over the map, which is always light, they are light. */
export function MapHeader({ baseLayer, isPushed, isOverMap, onSubmitSearch, onShowMap, onLayout }) {
  const { t } = useTranslation('map');
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const { setQuery, showView } = useMapActions();
  const query = useMapState((state) => state.query);

  function toggleView() {
    Keyboard.dismiss();
    if (isOverMap) {
      showView('list');
    } else {
      onShowMap();
    }
  }

  return (
    <ThemeContext value={isOverMap ? THEMES.light : theme}>
      <View onLayout={onLayout} style={[styles.header, { paddingTop: top + spacing.gap }]}>
        {isOverMap && <FocusedStatusBar style="dark" />}
        <SearchField
          leading={isPushed && <BackButton />}
          value={query}
          onChangeText={setQuery}
          onSubmit={onSubmitSearch}
          isFloating={isOverMap}
        >
          {baseLayer && (
            <IconButton
              icon={isOverMap ? 'list' : 'map-outline'}
              label={t(isOverMap ? 'showList' : 'showMap')}
              onPress={toggleView}
            />
          )}
        </SearchField>
        <MapControls baseLayer={baseLayer} isOverMap={isOverMap} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, pointerEvents: 'box-none' },
});
