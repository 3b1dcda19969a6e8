const CODE_PATTERN = /^[A-Z0-9]{8}$/;
const LINK_PATTERN = /\bjoin\/([A-Z0-9]{4}-?[A-Z0-9]{4})\b/i;
/** Spaces, hyphens, dashes and zero-width characters. */
const SEPARATORS = /[\s\u200b-\u2015-]/g;

/** Accepts a code as people type it, or any text with an invitation link. Returns null for other text. */
export function parseJoinCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .replace(SEPARATORS, '')
    .toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** `K7M4-Q2XP` */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 4)}-${joinCode.slice(4)}`;
}
