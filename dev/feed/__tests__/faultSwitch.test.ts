import { listen } from '@/test/support/listen';
import { withFaultSwitch } from '../faultSwitch';

let feed;

beforeEach(async () => {
  feed = await listen(
    withFaultSwitch((request, response) => response.send(`You asked for ${request.path}`)),
  );
});

afterEach(() => feed.close());

const setFault = (name, phone = '') =>
  fetch(`${feed.url}${phone}/fault/${name}`, { method: 'PUT' });
const getText = async (route) => (await fetch(`${feed.url}${route}`)).text();

it('fails when told to', async () => {
  await setFault('fail');

  expect((await fetch(`${feed.url}/regions`)).status).toBe(500);
});

it('cuts a transfer part-way', async () => {
  await setFault('cut');

  await expect(getText('/regions')).rejects.toThrow('terminated');
});

it('keeps one phone’s fault from another', async () => {
  await setFault('unreachable', '/phones/a');

  expect(await getText('/phones/b/regions')).toBe('You asked for /regions');
});

it('lists the faults when given an unknown one', async () => {
  expect(await (await setFault('explode')).text()).toContain('The faults are: none, fail');
});
