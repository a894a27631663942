import { CATEGORIES, COLORS, type Category, type Color } from '../item/choices';
import { LONGEST_VALUE } from './csv';
import { plainWords } from './fields';

// Singular, lowercase and without accents. An underscore joins the words of a phrase.
const CATEGORY_WORDS: Readonly<Record<Category, string>> = {
  top: `shirt tshirt tee blouse sweater jumper pullover pull cardigan hoodie sweatshirt tank
    tanktop cami camisole polo tunic knit knitwear turtleneck mockneck crewneck v_neck bodysuit
    body_suit button_up button_down flannel henley jersey vest waistcoat corset sports_bra haut
    chemise chemisier oberteil hemd bluse camisa camiseta blusa camicia maglia maglione`,
  bottom: `pant trouser jean short skirt miniskirt skort legging jogger sweatpant chino slack cord
    culotte capri pantalon jupe hose rock falda pantaloni gonna`,
  dress: `gown sundress jumpsuit romper playsuit overall dungaree full_body one_piece onepiece sari
    kaftan robe kleid kleider vestido abito`,
  outerwear: `outer outwear outer_wear coat jacket blazer parka puffer trench trenchcoat raincoat
    overcoat peacoat anorak windbreaker rain_shell gilet cape poncho shacket fleece manteau
    manteaux veste jacke jacken mantel abrigo chaqueta giacca cappotto`,
  shoes: `shoe footwear boot bootie sneaker trainer sandal heel flat loafer pump mule clog slipper
    espadrille flip_flop high_top brogue moccasin chaussure botte schuh schuhe stiefel zapato
    scarpe`,
  bag: `handbag purse tote backpack rucksack clutch crossbody satchel pouch luggage sac tasche
    taschen bolso borsa`,
  accessory: `accessories jewelry jewellery earring hoop necklace bracelet ring brooch watch belt
    scarf scarves shawl hat cap beanie beret headwear headband glove mitten tie sock tight hosiery
    glasses sunglasses sunnies eyewear wallet umbrella accessoire bijou bijoux schmuck accesorio
    accessori`,
  other: `misc miscellaneous underwear lingerie intimate bra sleepwear nightwear loungewear pajama
    pyjama swim swimming swimwear swimsuit bathing_suit bikini activewear sportswear suit costume`,
};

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

function dictionary<Value extends string>(
  values: readonly Value[],
  words: Readonly<Record<Value, string>>,
): Map<string, Value> {
  return new Map(
    values.flatMap((value) =>
      [value, ...words[value].split(/\s+/)].map((word) => [word, value] as const),
    ),
  );
}

const CATEGORY_OF = dictionary(CATEGORIES, CATEGORY_WORDS);
const COLOR_OF = dictionary(COLORS, COLOR_WORDS);

const LETTER = /[^\d\s.-]/;

/** The words of each entry in a cell such as "coat/jacket" or "grey and green". */
function entriesIn(cell: string): string[][] {
  return cell
    .slice(0, LONGEST_VALUE)
    .split(/[,;/|&+(]|\s(?:and|with|or|et|und|-)\s/i)
    .filter((entry) => LETTER.test(entry))
    .map((entry) => plainWords(entry).split(' '));
}

function categoryOfWord(word: string): Category | undefined {
  return (
    CATEGORY_OF.get(word) ??
    CATEGORY_OF.get(word.replace(/s$/, '')) ??
    CATEGORY_OF.get(word.replace(/es$/, ''))
  );
}

/** The last known word of the first entry decides: a dress shirt is a top, a shirt dress is not. */
export function categoryIn(cell: string): Category | null {
  for (const words of entriesIn(cell.replace(/\bshort[- ]sleeved?s?\b/i, ''))) {
    for (let last = words.length - 1; last >= 0; last--) {
      const word = words[last] ?? '';
      const category = categoryOfWord(`${words[last - 1]}_${word}`) ?? categoryOfWord(word);
      if (category) return category;
    }
  }
  return null;
}

/** The first of several colors counts. Within one, a plain color beats a shade: "slate blue". */
export function colorIn(cell: string): Color | null {
  for (const words of entriesIn(cell)) {
    const plain = words.find((word) => word === 'grey' || COLOR_OF.get(word) === word);
    const color = COLOR_OF.get(plain ?? words.find((word) => COLOR_OF.has(word)) ?? '');
    if (color) return color;
  }
  return null;
}
