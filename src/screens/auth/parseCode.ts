export const CODE_LENGTH = 6;

/** Returns at most `CODE_LENGTH` digits. A whole pasted code wins over earlier digits and surrounding text. */
export function parseCode(text: string): string {
  const pastedCode = /\d{3}\W*\d{3}(?!\d)/.exec(text)?.[0];
  return (pastedCode ?? text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
