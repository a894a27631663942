/**
 * Gives a sample's English text in the user's language, in which it is then stored like their own.
 * The comment before each such text puts it in the message catalog.
 */
export type Translate = (text: string) => string;
