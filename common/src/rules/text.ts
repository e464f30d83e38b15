/** White space, and the zero-width, direction and filler characters that also render as nothing. */
const BLANK_PATTERN =
  /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** Lowercases `text`, mapping İ, I, ı and i to the same letter. */
export function foldCase(text: string): string {
  // 'İ'.toLowerCase() is 'i' followed by U+0307, the combining dot above.
  return text.toLowerCase().replace(/[ıi]\u0307*/g, 'i');
}

/** Converts a handle as people type it, such as " @Deniz ", to its stored form. */
export function normalizeHandle(typedHandle: string): string {
  return foldCase(typedHandle.replace(/[\s@]/g, ''));
}
