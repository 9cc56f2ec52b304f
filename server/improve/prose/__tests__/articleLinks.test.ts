import { articleLinksIn } from '../articleLinks';

describe('articleLinksIn', () => {
  it('keeps each link once, with its own words', () => {
    const link = '<a href="https://example.org/club">Marten Ski Club</a>';

    expect(articleLinksIn(link + link)).toEqual([
      { label: 'Marten Ski Club', url: 'https://example.org/club', type: 'article' },
    ]);
  });

  it('names a link that only says "here" after its site', () => {
    const [link] = articleLinksIn('<a href="https://www.example.org/map.pdf">here</a>');

    expect(link.label).toBe('PDF from example.org');
  });

  it.each(['javascript:alert(1)', 'mailto:a@example.org', 'file:///etc/hosts', '/map', 'http://'])(
    'lets nothing through for %s',
    (address) => {
      expect(articleLinksIn(`<a href="${address}">Trail map</a>`)).toEqual([]);
    },
  );
});
