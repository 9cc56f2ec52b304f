import { keyValue } from '../keyValue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads back what it stored', async () => {
  await keyValue.set('settings', '{}');

  expect(await keyValue.get('settings')).toBe('{}');
});
