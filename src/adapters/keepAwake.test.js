import { waitFor } from '@testing-library/react-native';
import { captureWarnings } from '../../tests/support/captureWarnings.js';
import { keepAwake } from './keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  deactivateKeepAwake: () => Promise.reject(new Error('The activity is no longer available')),
}));

test('a rejection becomes a warning', async () => {
  const warnings = captureWarnings();

  keepAwake.deactivate('quest');

  await waitFor(() => expect(warnings).toEqual([expect.stringContaining('keep-awake')]));
});
