const STACK_FRAME_PATTERN = /^ +at .*:\d+:\d+\)?$/gm;

/** Omits the error's message and fields, which can quote a note, an email or a position. */
export function logError(description: string, error: unknown): void {
  if (!(error instanceof Error)) {
    console.warn(`${description}: ${typeof error}`);
    return;
  }
  const code = 'code' in error ? ` (${error.code})` : '';
  const frames = error.stack?.match(STACK_FRAME_PATTERN) ?? [];
  console.warn([`${description}: ${error.name}${code}`, ...frames].join('\n'));
}
