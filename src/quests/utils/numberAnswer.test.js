import fc from 'fast-check';
import { parseNumberAnswer } from './numberAnswer.js';

test.each([
  ['18', 18],
  ['  18\n', 18],
  ['018', 18],
  ['+18', 18],
  ['18.', 18],
  ['18,0', 18],
  ['1 860', 1860],
  ['1\u00a0860', 1860],
  ['１８', 18],
  ['−2', -2],
  ['-0', 0],
])('%j is read as %d', (text, expectedNumber) => {
  expect(parseNumberAnswer(text)).toBe(expectedNumber);
});

test.each(['', ' ', '-', 'five', '18,5', '1.000', '1 8', '1e3', '0x12', '18 m', '9'.repeat(20)])(
  '%j is no integer',
  (text) => {
    expect(parseNumberAnswer(text)).toBeNull();
  },
);

test('every safe integer is read back from its text', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (number) => {
      expect(parseNumberAnswer(String(number))).toBe(number);
    }),
  );
});
