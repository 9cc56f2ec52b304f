import { DomUtils, parseDocument } from 'htmlparser2';
import type { Link } from '@/common/feature';

/** An address with no scheme, such as "example.org/winter". */
const BARE_ADDRESS = /^[a-z\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}(\/|$)/i;

/** The text as an http or https address, or null when it is anything else. */
export function webUrl(text: string): string | null {
  const address = BARE_ADDRESS.test(text) ? `https://${text}` : text;
  const isWeb = /^https?:\/\/\S+$/i.test(address) && URL.canParse(address);
  return isWeb ? address.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : null;
}

/** A place's own page as a list of links, which is empty when the address is no good. */
export function webPageLinks(address: string): Link[] {
  const url = webUrl(address);
  return url ? [{ label: 'Web page', url, type: 'web' }] : [];
}

/** The http and https links in a piece of HTML. */
export function linksIn(html: string): Pick<Link, 'label' | 'url'>[] {
  const anchors = DomUtils.getElementsByTagName('a', parseDocument(html));
  return anchors.flatMap((anchor) => {
    const url = webUrl(anchor.attribs.href?.trim() ?? '');
    const label = DomUtils.textContent(anchor).replace(/\s+/g, ' ').trim();
    return url ? [{ label, url }] : [];
  });
}
