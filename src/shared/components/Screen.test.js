import { render, screen } from '@testing-library/react-native';
import { Screen } from './Screen.js';
import { VirtualList } from './VirtualList.js';

// A browser ignores such a string, while React Native reports it as an error.
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

test('a scrollable screen renders no string outside a Text', () => {
  render(<Screen />);

  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});

test('a screen with a list renders no string outside a Text', () => {
  render(
    <Screen isScrollable={false}>
      <VirtualList data={[]} />
    </Screen>,
  );

  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});

test('a screen receives the last scroll event, which Android drops at a throttle of 17 ms', () => {
  render(<Screen scrollProps={{ testID: 'content' }} />);

  expect(screen.getByTestId('content').props.scrollEventThrottle).toBeLessThan(17);
});
