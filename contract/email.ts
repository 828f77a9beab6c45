import punycode from 'punycode.js';

const INVISIBLE_MARKS = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[‘’ʼ´]/g;

/** A domain that cannot be converted stays as it is. */
function withDomain(
  email: string,
  convert: (domain: string) => string,
): string {
  const start = email.lastIndexOf('@') + 1;
  try {
    return email.slice(0, start) + convert(email.slice(start));
  } catch {
    return email;
  }
}

/**
 * One spelling per address, however it was typed or pasted. Accounts, and the
 * histories on phones, are stored under it, so it must never change for an
 * address that could already sign in. That is why the domain is kept in ASCII.
 */
export function normalizeEmail(typed: string): string {
  const email = typed
    .replace(INVISIBLE_MARKS, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .normalize('NFKC');
  return withDomain(email, punycode.toASCII);
}

/** The address as its owner writes it: müller.de for xn--mller-kva.de. */
export function displayEmail(email: string): string {
  return withDomain(email, punycode.toUnicode);
}
