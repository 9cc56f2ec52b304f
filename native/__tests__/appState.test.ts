import { AppState, BackHandler } from 'react-native';
import { appState } from '../appState';

it('does not take a system prompt for leaving the app', () => {
  const listener = jest.fn();
  appState.onChange(listener);
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => changeState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('keeps a Back press that it took from closing the app', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  appState.onBackPress(jest.fn());
  const [, pressBack] = addListener.mock.lastCall;

  expect(pressBack()).toBe(true);
});
