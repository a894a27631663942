import type { Category } from '../item/choices';
import type { BuiltInKind } from '../item/kinds';

/** Words for a whole category. Each also goes by its own name. */
export const CATEGORY_WORDS: Readonly<Record<Category, string>> = {
  top: 'haut oberteil',
  bottom: '',
  dress: 'full_body one_piece onepiece robe kleid kleider vestido abito',
  outerwear: 'outer outwear outer_wear',
  shoes: 'shoe footwear chaussure schuh schuhe zapato scarpe',
  bag: 'sac tasche taschen bolso borsa',
  accessory: 'accessories accessoire accesorio accessori',
  other: 'misc miscellaneous',
};

/** Each kind also goes by its own name. */
export const KIND_WORDS: Readonly<Partial<Record<BuiltInKind, string>>> = {
  't-shirt': 'tshirt tee tee_shirt camiseta',
  'tank-top': 'tank tanktop cami camisole',
  'long-sleeve': 'longsleeve long_sleeved henley',
  shirt: 'button_up button_down flannel chemise hemd camisa camicia',
  blouse: 'chemisier bluse blusa',
  polo: 'polo_shirt',
  bodysuit: 'body_suit',
  turtleneck: 'turtle_neck rollneck roll_neck polo_neck mockneck mock_neck',
  sweater: 'jumper pullover pull maglione',
  sweatshirt: 'sweat_shirt',
  hoodie: 'hoody hooded_sweatshirt',
  vest: 'waistcoat',
  jeans: 'jean',
  pants: 'pant trouser chino cord cords culotte capri pantalon hose pantaloni',
  'dress-pants': 'dress_pant dress_trouser suit_pant suit_trouser slack',
  leggings: 'legging yoga_pant',
  sweatpants: 'sweatpant sweat_pant track_pant tracksuit_bottom jogger',
  shorts: 'short bermuda',
  skirt: 'miniskirt skort jupe rock falda gonna',
  'day-dress': 'shirt_dress wrap_dress',
  sundress: 'sun_dress summer_dress',
  'knit-dress': 'sweater_dress jumper_dress',
  'cocktail-dress': 'party_dress',
  gown: 'evening_dress',
  jumpsuit: 'romper playsuit overall dungaree',
  jacket: 'bomber anorak windbreaker shacket veste jacke jacken chaqueta giacca',
  blazer: 'suit_jacket sport_coat',
  fleece: 'fleece_jacket',
  raincoat: 'rain_coat rain_jacket rain_shell',
  'trench-coat': 'trench trenchcoat',
  coat: 'overcoat peacoat manteau manteaux mantel abrigo cappotto',
  puffer: 'puffer_jacket puffer_coat down_jacket',
  sneakers: 'sneaker trainer high_top running_shoe tennis_shoe',
  boots: 'boot bootie rainboot wellies botte stiefel bota',
  sandals: 'sandal flip_flop slides',
  flats: 'flat ballerina espadrille',
  loafers: 'loafer moccasin mocasin',
  heels: 'heel pump stiletto',
  'dress-shoes': 'dress_shoe oxfords oxford_shoe brogue derbies',
  slippers: 'slipper',
  handbag: 'purse shoulder_bag satchel',
  crossbody: 'cross_body',
  backpack: 'rucksack',
  hat: 'sunhat fedora beret',
  beanie: 'beanie_hat',
  scarf: 'scarves shawl',
  gloves: 'glove mitten',
  tie: 'necktie',
  sunglasses: 'sunnies',
  jewelry: 'jewellery earring hoop necklace bracelet ring brooch bijou bijoux schmuck',
  socks: 'sock',
  swimwear: 'swim swimming swimsuit swim_suit bathing_suit swim_trunk bikini',
  pajamas: 'pajama pyjama sleepwear nightwear',
  underwear: 'lingerie intimate bra briefs boxers',
};

/** Garments that have no built-in kind. */
export const OTHER_GARMENTS: Readonly<Partial<Record<Category, string>>> = {
  top: 'tunic knit knitwear crewneck v_neck jersey corset sports_bra maglia',
  dress: 'sari kaftan',
  outerwear: 'gilet cape poncho',
  shoes: 'mule clog',
  bag: 'pouch luggage',
  accessory: 'headwear headband tight tights hosiery glasses eyewear wallet umbrella',
  other: 'loungewear activewear sportswear suit costume',
};

/** These name a garment only where no other word does: "Dress turtleneck" is a dress. */
export const ALSO_DESCRIBING = `long_sleeve long_sleeved longsleeve button_up button_down turtleneck
  turtle_neck rollneck roll_neck polo_neck mockneck mock_neck crewneck v_neck knit jersey flannel
  fleece cord short flat tight rock swim swimming`;

/** These hold a garment's word and name none: "Jeans boot cut". */
export const ONLY_DESCRIBING = `boot_cut boot_leg tie_dye tie_dyed tie_front tie_back tie_waist tie_neck
  cap_sleeve cap_sleeved cap_toe short_sleeve short_sleeved shawl_collar shirt_collar flat_front
  pull_on top_handle belt_loop`;
