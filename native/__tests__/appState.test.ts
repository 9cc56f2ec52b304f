import { AppState, BackHandler, Platform } from 'react-native';
import { appState } from '../appState';

it('does not take a system prompt for leaving the app', () => {
  const listener = jest.fn();
  appState.onChange(listener);
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => changeState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('takes the closing of Android’s quick settings for a return', () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  appState.onChange(listener);
  android.restore();
  const [, regainFocus] = AppState.addEventListener.mock.calls.find(([event]) => event === 'focus');

  regainFocus();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('keeps a Back press that it took from closing the app', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  appState.onBackPress(jest.fn());
  const [, pressBack] = addListener.mock.lastCall;

  expect(pressBack()).toBe(true);
});
