import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { PagerView } from './pagerView.js';

test('the selected page is reported by its index', () => {
  const onIndexChange = jest.fn();
  render(
    <PagerView onIndexChange={onIndexChange}>
      <View />
      <View />
    </PagerView>,
  );
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });
  expect(onIndexChange).toHaveBeenCalledWith(1);
});
