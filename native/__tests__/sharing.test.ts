import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX = {
  name: 'Ridge loop.gpx',
  contents: '<gpx/>',
  mimeType: 'application/gpx+xml',
  uniformTypeId: 'com.topografix.gpx',
};

it('shares a file that holds the contents', async () => {
  await sharing.shareFile(GPX);

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('<gpx/>');
});

it('names the type of the file for both systems', async () => {
  await sharing.shareFile(GPX);

  expect(shareAsync.mock.lastCall[1]).toEqual({
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});
