import NativePagerView from 'react-native-pager-view';

/** Horizontal pages, one per child. Each child must be a view that accepts `style`. */
export function PagerView({ onIndexChange, style, children }) {
  return (
    <NativePagerView
      onPageSelected={({ nativeEvent }) => onIndexChange(nativeEvent.position)}
      style={style}
    >
      {children}
    </NativePagerView>
  );
}
