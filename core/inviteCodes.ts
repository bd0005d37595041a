/** Has no 0, O, 1, I or L, which are easily mistaken for each other. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** The code in what was typed or pasted: in any case, with spaces or punctuation, or as a whole link. */
export function readInviteCode(text: string): string {
  const code = /\/(?:join|invite)\/([a-z\d]+)/i.exec(text)?.[1] ?? text;
  return code.replace(/[\s\p{P}]/gu, "").toUpperCase();
}

export function isInviteCode(code: string): boolean {
  return INVITE_CODE.test(code);
}

/** "ABCD EFGH", which is easier to read out. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
