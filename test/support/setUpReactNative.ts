// Each of these libraries has native parts, and ships its own mock of them.
import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Answers from SQLite arrive in their own time, and React wants to be told that they are expected.
notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 15_000 });
