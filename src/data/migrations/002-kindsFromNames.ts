// Part of format 2, so it keeps its own copy of the kinds.
const PHRASES = {
  top: {
    't-shirt': 't shirt, tshirt, tee',
    'tank-top': 'tank, camisole, cami',
    'long-sleeve': 'long sleeve, longsleeve, long sleeve top',
    shirt: 'shirt, button up, button down',
    blouse: 'blouse',
    polo: 'polo, polo shirt',
    bodysuit: 'bodysuit',
    turtleneck: 'turtleneck, roll neck, rollneck',
    sweater: 'sweater, jumper, pullover',
    sweatshirt: 'sweatshirt, sweat shirt',
    hoodie: 'hoodie, hoody',
    cardigan: 'cardigan',
    vest: 'vest, waistcoat',
  },
  bottom: {
    jeans: 'jeans',
    pants: 'pants, trousers, chinos, cords',
    'dress-pants': 'dress pants, suit pants, suit trousers, slacks',
    leggings: 'leggings',
    sweatpants: 'sweatpants, sweat pants, track pants, joggers',
    shorts: 'shorts',
    skirt: 'skirt, miniskirt',
  },
  dress: {
    'day-dress': 'day dress, shirt dress, wrap dress',
    sundress: 'sundress, sun dress, summer dress',
    'knit-dress': 'knit dress, sweater dress, jumper dress',
    'cocktail-dress': 'cocktail dress, party dress',
    gown: 'gown, evening dress',
    jumpsuit: 'jumpsuit, playsuit, romper, overalls, dungarees',
  },
  outerwear: {
    jacket: 'jacket, bomber',
    blazer: 'blazer, suit jacket, sport coat',
    fleece: 'fleece, fleece jacket',
    raincoat: 'raincoat, rain coat, rain jacket, rain shell',
    'trench-coat': 'trench, trench coat, trenchcoat',
    coat: 'coat, overcoat, peacoat',
    parka: 'parka',
    puffer: 'puffer, puffer jacket, puffer coat, down jacket',
  },
  shoes: {
    sneakers: 'sneakers, sneaker, trainers, running shoes',
    boots: 'boots, boot, booties',
    sandals: 'sandals, sandal, flip flops',
    flats: 'flats, ballerinas',
    loafers: 'loafers, loafer',
    heels: 'heels, pumps, stilettos',
    'dress-shoes': 'dress shoes, oxfords, brogues, derbies',
    slippers: 'slippers',
  },
  bag: {
    handbag: 'handbag, purse, shoulder bag',
    tote: 'tote',
    crossbody: 'crossbody, cross body',
    backpack: 'backpack, rucksack',
    clutch: 'clutch',
  },
  accessory: {
    hat: 'hat, fedora, beret',
    cap: 'cap',
    beanie: 'beanie, beanie hat',
    scarf: 'scarf, shawl',
    gloves: 'gloves, mittens',
    belt: 'belt',
    tie: 'tie, necktie',
    sunglasses: 'sunglasses',
    watch: 'watch',
    jewelry: 'jewelry, jewellery, necklace, earrings, bracelet, ring',
    socks: 'socks',
  },
  other: {
    swimwear: 'swimwear, swimsuit, bikini, swim trunks',
    pajamas: 'pajamas, pyjamas',
    underwear: 'underwear, bra, briefs, boxers',
  },
};

const ROWS = Object.entries(PHRASES).flatMap(([category, kinds]) =>
  Object.entries(kinds).flatMap(([kind, phrases]) =>
    phrases.split(', ').map((phrase) => `('${category}', '${kind}', ' ${phrase} ')`),
  ),
);

const WORDS = [...'-,./()"“”'].reduce(
  (text, sign) => `replace(${text}, '${sign}', ' ')`,
  "' ' || lower(name) || ' '",
);

/** Gives each row the kind that its name states. The last such word is the noun: "tie belt". */
export function kindsFromNames(table: string): string {
  return `
WITH phrases (category, kind, phrase) AS (VALUES ${ROWS.join(', ')}),
  named AS MATERIALIZED (SELECT id, category, ${WORDS} AS words FROM ${table} WHERE name <> ''),
  stated AS (SELECT id, kind, max((instr(words, phrase) + length(phrase)) * 100 + length(phrase))
             FROM named JOIN phrases USING (category) WHERE instr(words, phrase) GROUP BY id)
UPDATE ${table} SET kind = stated.kind FROM stated WHERE stated.id = ${table}.id;
`;
}
