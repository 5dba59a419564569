import type { Description } from './piece-list';

export interface License {
  readonly name: string;
  readonly url?: string;
  readonly needsCredit: boolean;
}

const ATTRIBUTION =
  /^(?:Creative Commons Attribution|CC[- ]BY)(-ShareAlike|-SA)?[- ](2\.[05]|[34]\.0)$/i;
const E_MAIL = /[<(]?[^\s<(]+\s?(@|[([]at[)\]])\s?[^\s>)]+[>)]?/gi;

/**
 * Returns undefined for any license that is not known to allow copying and adapting for any
 * purpose.
 */
export function licenseOf(text: string): License | undefined {
  if (/^Public Domain$/i.test(text)) return { name: 'Public Domain', needsCredit: false };
  if (/^CC0[- ]1\.0$/i.test(text)) {
    const url = 'https://creativecommons.org/publicdomain/zero/1.0/';
    return { name: 'Creative Commons Zero 1.0', url, needsCredit: false };
  }
  const [, shareAlike, version] = ATTRIBUTION.exec(text) ?? [];
  if (!version) return undefined;
  return {
    name: `Creative Commons Attribution${shareAlike ? '-ShareAlike' : ''} ${version}`,
    url: `https://creativecommons.org/licenses/by${shareAlike ? '-sa' : ''}/${version}/`,
    needsCredit: true,
  };
}

const withoutEMail = (text: string): string =>
  text
    .replace(E_MAIL, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '');

/** The result is empty if the archive gives no name, or only an e-mail address. */
export const typesetterOf = (piece: Description): string => withoutEMail(piece.maintainer);

function arrangerCredit(piece: Description): string {
  const text = withoutEMail(piece.arranger);
  const name = text.replace(/^(.*\bby|.*\barr\.:?|Ed\.:|Bearbeitung von|Transcripción de) /i, '');
  if (/^(n\/a|none|)$/i.test(name)) return '';
  return `${/^Ed(\.|ited)/.test(text) ? 'Edited' : 'Arranged'} by ${name}.`;
}

/**
 * Creative Commons licenses require the makers' names, a note of any change, and the license's
 * address.
 */
export function attributionOf(piece: Description, license: License, change?: string): string {
  return [
    arrangerCredit(piece),
    `Typeset by ${typesetterOf(piece) || 'Anonymous'} for the Mutopia Project.`,
    change,
    license.url && `License: ${license.url}`,
  ]
    .filter(Boolean)
    .join(' ');
}
