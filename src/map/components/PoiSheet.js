import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useWindowDimensions, View } from 'react-native';
import { PoiRow } from '../../pois/components/PoiRow.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Text } from '../../shared/components/Text.js';
import { ToastObstacle } from '../../shared/components/ToastObstacle.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, shadows, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useMapActions } from '../hooks/useMapSession.js';
import { PoiPreview } from './PoiPreview.js';

const HANDLE_HEIGHT = 20;
const MAX_HEIGHT_FRACTION = 0.5;

// The library's own handle and background announce themselves in English, as sliders.
function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function PoiGroup({ pois }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { selectInGroup, clearSelection } = useMapActions();
  return (
    <>
      <View style={styles.groupHeader}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.groupTitle}>
          {t('sheet.group', { count: pois.length })}
        </Text>
        <IconButton icon="close" color="muted" label={t('common:close')} onPress={clearSelection} />
      </View>
      {pois.map((poi) => (
        <PoiRow key={poi.id} poi={poi} onPress={() => selectInGroup(poi.id)} style={styles.row} />
      ))}
    </>
  );
}

/** Previews `selectedPoi`, or without one lists `pois`, which share a position. */
export function PoiSheet({ pois, selectedPoi, onHeightChange }) {
  const styles = useStyles();
  const { clearSelection, goBack } = useMapActions();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  function reportHeight({ nativeEvent: { layout } }) {
    if (layout.height > 0) onHeightChange(Math.min(maxHeight, layout.height + HANDLE_HEIGHT));
  }

  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      onClose={clearSelection}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      containerStyle={styles.container}
      // By default the sheet is one accessible element, which hides its buttons on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <ToastObstacle extraHeight={HANDLE_HEIGHT}>
          <View
            testID="poi-sheet"
            aria-live="polite"
            onLayout={reportHeight}
            style={styles.content}
          >
            <FontScaleLimit maxScale={1.5}>
              {selectedPoi ? (
                <PoiPreview poi={selectedPoi} onClose={goBack} />
              ) : (
                <PoiGroup pois={pois} />
              )}
            </FontScaleLimit>
          </View>
        </ToastObstacle>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { zIndex: 2 },
  background: {
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.outline },
  content: { paddingBottom: spacing.gap },
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.xs,
  },
  groupTitle: { flex: 1 },
  row: { paddingVertical: spacing.sm },
}));
