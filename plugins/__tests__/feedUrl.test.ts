import { checkedFeedUrl } from '../feedUrl';

it.each([undefined, '', 'http://feed.example.org', 'https://'])(
  'refuses a release whose feed is %j',
  (url) => {
    expect(() => checkedFeedUrl({ NODE_ENV: 'production', EXPO_PUBLIC_FEED_URL: url })).toThrow(
      'https address',
    );
  },
);

it('lets a development build use plain http', () => {
  expect(
    checkedFeedUrl({ NODE_ENV: 'development', EXPO_PUBLIC_FEED_URL: 'http://localhost:4000' }),
  ).toBe('http://localhost:4000');
});
