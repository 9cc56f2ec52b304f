import type { Link } from '@/common/feature';
import { linksIn } from '@/server/improve/text/links';
import { signName } from '@/server/improve/text/signName';

/** More would bury the forecast and the web page on the Detail sheet. */
const MAX_ARTICLES = 4;
const MAX_LABEL_LENGTH = 70;

/** Words that say nothing once the link is lifted out of its sentence. */
const EMPTY_LABEL = /^\W*$|\b(here|this link|website)\W*$|^click|^https?:|^www\./i;
/** A link pasted from Outlook carries its sender's mail address. */
const PICTURE_OR_MAIL_WRAPPER = /photogallery|\.(jpe?g|png|gif)$|safelinks\./i;

/** The maps, club pages and guides that a record's prose links to. */
export function articleLinksIn(html: string): Link[] {
  const byUrl = new Map<string, Link>();
  for (const { label, url } of linksIn(html)) {
    if (PICTURE_OR_MAIL_WRAPPER.test(url) || label === '' || byUrl.has(url)) continue;
    const isTelling = !EMPTY_LABEL.test(label) && label.length <= MAX_LABEL_LENGTH;
    byUrl.set(url, articleLink(url, isTelling ? signName(label.replace(/[.,:]$/, '')) : undefined));
  }
  return [...byUrl.values()].slice(0, MAX_ARTICLES);
}

/** A link with no label of its own is named after its site. */
export function articleLink(url: string, label?: string): Link {
  const { hostname, pathname } = new URL(url);
  const site = hostname.replace(/^www\./, '');
  const fallback = pathname.endsWith('.pdf') ? `PDF from ${site}` : site;
  return { label: label ?? fallback, url, type: 'article' };
}
