/** Zero-width, direction and filler characters, which copied text often carries. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
/** White space, control characters and the empty Braille pattern. */
const BLANK_PATTERN = /^[\s\p{Control}\u2800]*$/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(removeInvisibleCharacters(text));
}

/** Lowercases `text`, mapping İ, I, ı and i to the same letter. */
export function foldCase(text: string): string {
  // 'İ'.toLowerCase() is 'i' followed by U+0307, the combining dot above.
  return text.toLowerCase().replace(/[ıi]\u0307*/g, 'i');
}

/** Converts a handle as people type it, such as " @Deniz ", to its stored form. */
export function normalizeHandle(typedHandle: string): string {
  return foldCase(removeInvisibleCharacters(typedHandle).replace(/[\s@]/g, ''));
}
