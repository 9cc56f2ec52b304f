import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('releases one reason by its own tag, so that the other still holds', () => {
  keepAwake.release('download');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('download');
});

it('only warns when Android has no screen to hold', async () => {
  const warned = new Promise((resolve) =>
    jest.spyOn(console, 'warn').mockImplementationOnce(resolve),
  );
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));

  keepAwake.hold('download');

  expect(await warned).toBe('Keep-awake is not available.');
});
