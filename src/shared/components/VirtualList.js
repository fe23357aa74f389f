import { FlatList } from 'react-native';

// FlatList's default keeps 21 screens of rows mounted, and a filter change renders them all.
const MOUNTED_SCREEN_COUNT = 5;

export function VirtualList(listProps) {
  return (
    <FlatList
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
