import { FakeKeyValue } from '@/test/fakes/fakeDevice';
import { createSettingsStore } from '../settingsStore';

async function settingsFrom(stored) {
  const keyValue = new FakeKeyValue();
  await keyValue.set('settings', stored);
  return (await createSettingsStore({ keyValue })).getState();
}

it('opens what was stored', async () => {
  const stored = { units: 'kilometres', theme: 'dark', showsSummerLayer: true };

  expect(await settingsFrom(JSON.stringify(stored))).toMatchObject(stored);
});

it('keeps the other settings when one cannot be read', async () => {
  expect(await settingsFrom('{"units":"leagues","theme":"dark"}')).toMatchObject({
    units: 'automatic',
    theme: 'dark',
  });
});

it('starts with the defaults when what was stored is not JSON', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await settingsFrom('{"units":')).toMatchObject({ units: 'automatic' });
});
