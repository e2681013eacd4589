/** Builds URLs from contact details as people write them. The text never chooses the scheme. */

const WEB_SCHEME = /^https?:\/\//i;

/** Dials the first number in `phone`. The trunk prefix in "+49 (0)7531" is not dialled. */
export function buildPhoneUrl(phone: string): string {
  const number = /[+\d(][+\d\s()./\u2010-\u2015-]*/.exec(phone)?.[0] ?? '';
  const isInternational = /^\(?(\+|00)/.test(phone.trim());
  const digits = (isInternational ? number.replace('(0)', '') : number).replace(/[^\d+]/g, '');
  return `tel:${digits}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function buildWebsiteUrl(website: string): string {
  // Android matches schemes case-sensitively.
  return WEB_SCHEME.test(website)
    ? website.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${website}`;
}

/** "https://www.example.com/en" gives "example.com". */
export function formatWebsiteHost(website: string): string {
  return website.replace(WEB_SCHEME, '').replace(/^www\.|[/?#].*/g, '');
}
