// Each of these libraries has native parts, and ships its own mock of them.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

configure({ asyncUtilTimeout: 15_000 });

// Real SQLite answers in its own time, outside any `act`, so tests wait for what they expect to see.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
