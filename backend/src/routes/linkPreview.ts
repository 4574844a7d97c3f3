import type { Business } from '@delta/shared/schemas/business';
import type { Listing } from '@delta/shared/schemas/listing';
import escapeHtml from 'escape-html';

/** What a message app shows for a link. It is in Spanish, since the reader's language is not known. */
export interface Preview {
  title: string;
  description: string;
  photoUrl: string | undefined;
}

const SITE_NAME = 'Delta Náutico';
const DESCRIPTION_LENGTH = 200;
const CURRENCY_SIGNS = { ARS: '$', USD: 'US$' };
const CONDITION_NAMES = { new: 'Nuevo', used: 'Usado' };
const amounts = new Intl.NumberFormat('es-AR', { minimumFractionDigits: 2, trailingZeroDisplay: 'stripIfInteger' });

const line = (...parts: (string | number | null)[]): string => parts.filter(Boolean).join(' · ');

export function listingPreview(listing: Listing): Preview {
  return {
    title: line(listing.title, `${CURRENCY_SIGNS[listing.currency]} ${amounts.format(listing.price)}`),
    description: line(CONDITION_NAMES[listing.condition], listing.year, listing.zone, listing.description),
    photoUrl: listing.photoUrls[0],
  };
}

export function businessPreview({ name, zone, description, photoUrls }: Business): Preview {
  return { title: name, description: line(zone, description), photoUrl: photoUrls[0] };
}

/** The app's page with its title replaced by the preview's, and Open Graph tags beside it. */
export function pageWithPreview(page: string, preview: Preview, origin: string, path: string): string {
  const tags = {
    site_name: SITE_NAME,
    type: 'website',
    url: origin + path,
    title: preview.title,
    description: [...preview.description.replace(/\s+/g, ' ')].slice(0, DESCRIPTION_LENGTH).join(''),
    image: preview.photoUrl && origin + preview.photoUrl,
  };
  const head = [
    `<title>${escapeHtml(line(preview.title, SITE_NAME))}</title>`,
    ...Object.entries(tags).flatMap(([name, content]) =>
      content ? `<meta property="og:${name}" content="${escapeHtml(content)}" />` : [],
    ),
    '<meta name="twitter:card" content="summary_large_image" />',
  ];
  // A function, because a replacement string would read the "$" in users' text as a pattern.
  return page.replace(/<title>.*?<\/title>/s, () => head.join('\n'));
}
