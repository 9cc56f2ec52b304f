import { plainText } from '../plainText';

describe('plainText', () => {
  it('gives each heading, paragraph and list item a line', () => {
    const html = '<h2>Rules</h2><p>Be kind.</p><ul><li>No dogs</li><li>No fires</li></ul>';

    expect(plainText(html)).toBe('Rules\nBe kind.\nNo dogs\nNo fires');
  });

  it('keeps the words of a link and leaves out pictures', () => {
    const html = 'See the <a href="https://example.org">map</a><img src="a.png" alt="A lot">.';

    expect(plainText(html)).toBe('See the map.');
  });

  it('decodes entities', () => {
    expect(plainText('Ski&nbsp;&amp; sled')).toBe('Ski & sled');
  });
});
