import { clamp } from 'es-toolkit/math';
import { Children, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ACTIVATION_DISTANCE = 10;
const PAGE_CHANGE_DISTANCE = 40;

/** The `PagerView` service in JavaScript, for a finger or a mouse. */
export function FakePagerView({ onIndexChange, style, children }) {
  const pages = Children.toArray(children);
  const startXRef = useRef(0);
  const [index, setIndex] = useState(0);
  const [dragOffset, setDragOffset] = useState(null);

  function getOffset({ nativeEvent }) {
    return nativeEvent.pageX - startXRef.current;
  }

  function recordStart({ nativeEvent }) {
    startXRef.current = nativeEvent.pageX;
    return false;
  }

  function handleRelease(event) {
    const offset = getOffset(event);
    const step = Math.abs(offset) > PAGE_CHANGE_DISTANCE ? -Math.sign(offset) : 0;
    const nextIndex = clamp(index + step, 0, pages.length - 1);
    setIndex(nextIndex);
    setDragOffset(null);
    if (nextIndex !== index) onIndexChange(nextIndex);
  }

  const transform = [{ translateX: `${-100 * index}%` }, { translateX: dragOffset ?? 0 }];
  return (
    <View
      testID="pager"
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={(event) => Math.abs(getOffset(event)) > ACTIVATION_DISTANCE}
      onResponderMove={(event) => setDragOffset(getOffset(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDragOffset(null)}
      style={[styles.viewport, style]}
    >
      <View style={[styles.track, dragOffset === null && styles.animated, { transform }]}>
        {pages.map((page) => (
          <View key={page.key} style={styles.page}>
            {page}
          </View>
        ))}
      </View>
      {/* Keeps the end of a mouse drag from clicking the page. */}
      {dragOffset !== null && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' },
  track: { flex: 1, flexDirection: 'row' },
  animated: { transitionProperty: 'transform', transitionDuration: '200ms' },
  page: { width: '100%' },
});
