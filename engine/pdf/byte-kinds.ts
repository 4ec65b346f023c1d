const SPACE = 1;
const DELIMITER = 2;
const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[character.charCodeAt(0)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[character.charCodeAt(0)] = DELIMITER;

// Each is false past the end of the data.
export const isSpace = (byte: number | undefined): boolean => KINDS[byte!] === SPACE;
export const isDigit = (byte: number | undefined): boolean => byte! >= 48 && byte! <= 57;
/** Part of a name, a number or a keyword. */
export const isRegular = (byte: number | undefined): boolean => KINDS[byte!] === 0;
