import type { Archive } from '../../archive';

/** The site's own page comes first. A copy of the files may hold the notice as plain text. */
const NOTICE_FILES = ['copy.htm', 'LICENSE.txt'];
/** The notice must name the maker and the license, and allow changes. */
const GRANTS = [/Bernd Krueger/i, /\bcc[- ]by[- ]sa\b/i, /\badapt\b/i];
/** Any of these, in the text or in a link, means that a person must read the notice again. */
const RESTRICTION =
  /\bby[- ](sa[- ])?n[cd]\b|(non-?)?commercial|kommerziell|(private|personal) (use|purpose)|permission|prohibit|forbid|not (be )?(allowed|permitted)|no longer|all rights reserved/i;

/** Rejects unless the notice still gives the license under which the catalog passes the files on. */
export async function checkNotice(archive: Archive): Promise<void> {
  const names = archive.list ? NOTICE_FILES : NOTICE_FILES.slice(0, 1);
  const notices = await Promise.all(names.map((name) => archive.read(name)));
  if (!notices.some(Boolean)) throw new Error(`It has no license notice (${names.join(' or ')}).`);
  notices.forEach((bytes, index) => {
    if (!bytes) return;
    const page = new TextDecoder().decode(bytes);
    const text = page.replace(/(<[^>]*>|&nbsp;|\s)+/g, ' ');
    const restriction = RESTRICTION.exec(`${text} ${page}`)?.[0];
    if (!restriction && GRANTS.every((grant) => grant.test(text))) return;
    const change = restriction
      ? `now says "${restriction}"`
      : 'does not grant CC BY-SA in UTF-8 text';
    throw new Error(`Its license may have changed, because ${names[index]} ${change}.`);
  });
}
