import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import type { Language } from './language';
import { nl } from './nl';
import { pt } from './pt';
import { zh } from './zh';

/** All are known at once, since sheets mix them. Of two that share a word, the earlier has it. */
export const LANGUAGES: readonly Language[] = [en, de, es, fr, it, nl, pt, ja, zh];

/** Those that join words into one, in which the last part counts: "Wollmantel", "donkerblauw". */
export const JOINING = LANGUAGES.filter(({ noun }) => noun === 'joined');
