import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { fonts } from '../theme/tokens.js';
import { LABEL_STYLES, MAP_COLORS, MARKER_COLORS } from './mapStyle.js';

// Symbols mark positions, so their text keeps its size whatever the system text size is.

export const SYMBOL_SIZES = {
  dot: 13,
  pin: 30,
  selectedPin: 44,
  cluster: 34,
  marker: 26,
  activeMarker: 34,
};

function Disc({ size, color, children }) {
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return <View style={[styles.disc, shape]}>{children}</View>;
}

function SymbolText({ fontSize, children }) {
  return (
    <Text allowFontScaling={false} style={[styles.symbolText, { fontSize }]}>
      {children}
    </Text>
  );
}

export function DotSymbol({ color }) {
  return <Disc size={SYMBOL_SIZES.dot} color={color} />;
}

export const PinSymbol = memo(function PinSymbol({ icon, color, isSelected }) {
  const size = isSelected ? SYMBOL_SIZES.selectedPin : SYMBOL_SIZES.pin;
  return (
    <Disc size={size} color={color}>
      <Icon name={icon} size={size / 2 + 1} color={MARKER_COLORS.foreground} />
    </Disc>
  );
});

export const ClusterSymbol = memo(function ClusterSymbol({ count }) {
  return (
    <Disc size={SYMBOL_SIZES.cluster} color={MARKER_COLORS.default}>
      <SymbolText fontSize={15}>{count}</SymbolText>
    </Disc>
  );
});

export function getMarkerSize(state) {
  return state === 'active' ? SYMBOL_SIZES.activeMarker : SYMBOL_SIZES.marker;
}

export const MarkerSymbol = memo(function MarkerSymbol({ label, state = 'default' }) {
  const size = getMarkerSize(state);
  return (
    <Disc size={size} color={MARKER_COLORS[state]}>
      <SymbolText fontSize={size * 0.45}>{label}</SymbolText>
    </Disc>
  );
});

export function UserSymbol() {
  return (
    <View testID="user-position" style={styles.userHalo}>
      <Disc size={18} color={MARKER_COLORS.default} />
    </View>
  );
}

export const LabelSymbol = memo(function LabelSymbol({ name, kind, colorScheme = 'light' }) {
  const colors = MAP_COLORS[colorScheme];
  const appearance = {
    fontSize: LABEL_STYLES[kind].fontSize,
    color: kind === 'lake' ? colors.lakeLabel : colors.label,
    textShadowColor: colors.land,
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, styles[kind], appearance]}
    >
      {name}
    </Text>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: MARKER_COLORS.foreground,
    boxShadow: `0 1px 3px ${MARKER_COLORS.shadow}`,
  },
  symbolText: { fontFamily: fonts.bold, color: MARKER_COLORS.foreground },
  userHalo: { padding: 11, borderRadius: 20, backgroundColor: MARKER_COLORS.userHalo },
  label: { fontFamily: fonts.semibold, textShadowRadius: 3 },
  lake: { fontStyle: 'italic' },
  village: { fontFamily: fonts.regular },
});
