import { FlatList } from 'react-native';
import { useScrollDivider } from './useScrollDivider.js';

// FlatList's default keeps 21 screens of rows mounted, and a filter change renders them all.
const MOUNTED_SCREEN_COUNT = 5;

export function VirtualList(listProps) {
  const { divider, dividerScrollProps } = useScrollDivider();
  return (
    <>
      {divider}
      <FlatList
        windowSize={MOUNTED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        {...dividerScrollProps}
        {...listProps}
      />
    </>
  );
}
