import { locale } from '../locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { measurementSystem: 'metric', regionCode: 'CA' },
    { measurementSystem: 'us', regionCode: 'US' },
  ],
}));

it('takes the locale that the user put first', () => {
  expect(locale()).toEqual({ measurementSystem: 'metric', regionCode: 'CA' });
});
