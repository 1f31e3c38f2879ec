// Rules for a person's name that the app and the server share.

/** Control, zero-width, bidirectional and filler characters. */
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\u{e0000}-\u{e0fff}]/gu;

export const removeInvisibleCharacters = (text: string): string => text.replace(INVISIBLE_CHARACTERS, '');

export const hasVisibleText = (text: string): boolean => removeInvisibleCharacters(text).trim() !== '';
