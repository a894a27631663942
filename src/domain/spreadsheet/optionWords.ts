import { COLORS, type Color } from '../item/choices';
import { FIELDS, type FieldsLike } from '../item/fields';
import { dictionary, entriesIn, lookUp } from './words';

type ChoiceField = FieldsLike<{ options: unknown }>;
type OptionOf<Name extends ChoiceField> = (typeof FIELDS)[Name]['options'][number];

const COLOR_WORDS: Readonly<Record<Color, string>> = {
  black: 'blk jet onyx ebony noir noire schwarz negro nero preto zwart',
  white: 'ivory offwhite snow pearl chalk blanc blanche weiss blanco bianco branco wit',
  gray: 'grey charcoal silver slate graphite ash pewter gunmetal anthracite gris grau grigio',
  beige: `cream tan camel khaki sand ecru nude oatmeal oat taupe stone natural champagne bone
    linen creme`,
  brown: `chocolate cognac coffee mocha espresso chestnut walnut caramel toffee tobacco bronze
    leopard tortoise tortoiseshell marron brun braun marrone`,
  red: `burgundy maroon wine crimson scarlet cherry oxblood brick ruby bordeaux merlot cranberry
    rouge rot rojo rosso`,
  orange: 'rust clay terracotta coral peach apricot copper tangerine amber pumpkin naranja',
  yellow: 'gold golden mustard lemon butter ochre honey jaune gelb amarillo giallo',
  green: `olive sage mint emerald forest lime army moss hunter jade pistachio seafoam chartreuse
    camo vert verte grun verde`,
  blue: `navy denim indigo cobalt teal turquoise aqua sky azure chambray periwinkle sapphire
    petrol cyan marine bleu bleue blau azul blu`,
  purple: 'lavender lilac violet plum mauve eggplant aubergine grape lila morado viola',
  pink: 'blush rose fuchsia fuschia magenta salmon raspberry rosa',
};

/** A field without an entry here is read by its options' own names. */
const OPTION_WORDS: { [Name in ChoiceField]?: Record<OptionOf<Name>, string> } = {
  pattern: {
    plain: 'solid solid_color solid_colour no_pattern uni',
    striped: 'stripe stripy stripey pinstripe pinstriped breton',
    checked: 'check checkered chequered plaid tartan gingham houndstooth argyle',
    dotted: 'dot polka spot spotted spotty',
    floral: 'flower flowered flowery floral_print flower_print',
    print: `printed patterned graphic logo paisley geometric abstract animal leopard cheetah zebra
      snake camo camouflage tie_dye`,
  },
  warmth: {
    light: 'lightweight thin cool not_warm',
    medium: 'mid midweight',
    warm: 'heavy heavyweight thick',
  },
  dressiness: {
    sporty: 'sport athletic active gym workout',
    casual: 'everyday informal relaxed',
    smart: 'formal dressy elegant business smart_casual business_casual',
  },
  source: {
    new: '',
    'second-hand': 'secondhand used thrift thrifted vintage preloved pre_loved pre_owned like_new',
    gift: 'gifted present',
    handmade: 'hand_made homemade home_made me_made diy',
  },
};

const COLOR_OF = dictionary(COLORS, COLOR_WORDS);

/** One color for each entry of a cell. Within one, a plain color beats a shade: "slate blue". */
export function colorsIn(cell: string): Color[] {
  const colors = entriesIn(cell).flatMap((words) => {
    const plain = words.find((word) => word === 'grey' || COLOR_OF.get(word) === word);
    return COLOR_OF.get(plain ?? words.find((word) => COLOR_OF.has(word)) ?? '') ?? [];
  });
  return [...new Set(colors)];
}

/** Finds a field's options in a cell, each by all of an entry or its last word: "brand new". */
export function optionFinder(name: ChoiceField): (cell: string) => string[] {
  const options: readonly string[] = FIELDS[name].options;
  if (options === COLORS) return colorsIn;
  const optionOf = dictionary<string>(options, OPTION_WORDS[name] ?? {});
  return (cell) => [
    ...new Set(
      entriesIn(cell).flatMap(
        (words) => lookUp(optionOf, words.join('_')) ?? lookUp(optionOf, words.at(-1) ?? '') ?? [],
      ),
    ),
  ];
}
