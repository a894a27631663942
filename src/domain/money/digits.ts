const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

function valueOf(digit: string): string {
  // Unicode keeps each script's digits together from 0 to 9, and some such sets are neighbors.
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Writes the digits of any script as 0 to 9. */
export function plainDigits(text: string): string {
  return /[^ -~]/.test(text) ? text.replace(OTHER_DIGITS, valueOf) : text;
}
