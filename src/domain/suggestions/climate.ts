import { type Day, monthOfYear } from '../day';

export const WEATHERS = ['cold', 'mild', 'hot'] as const;
export type Weather = (typeof WEATHERS)[number];

/** The initial of each month's weather, from January. */
const YEARS = {
  north: 'cccmmhhhmmcc',
  warmNorth: 'mmmhhhhhhhmm',
  tropics: 'hhhhhhhhhhhh',
  highlands: 'mmmmmmmmmmmm',
  warmSouth: 'hhhhmmmmmhhh',
  south: 'hhmmmcccmmmh',
} as const;
type Climate = keyof typeof YEARS;

/**
 * Parts of time zone names, by the latitudes in the tz database, with the older spellings that
 * browsers still report. A city overrules its region, and what is not listed is `north`.
 */
const PLACES: Readonly<Record<Climate, string>> = {
  north: 'Algiers Casablanca Ceuta Tunis',
  warmNorth: `Bahrain Bermuda Cairo Calcutta Canary Chihuahua Dhaka Dubai El_Aaiun Hermosillo
    Hong_Kong Karachi Kathmandu Katmandu Kolkata Kuwait Macau Madeira Matamoros Mazatlan Midway
    Monterrey Muscat Qatar Riyadh Taipei Tripoli`,
  tropics: `Africa Indian Pacific Aden Anguilla Antigua Araguaina Aruba Bahia Bahia_Banderas Bangkok
    Barbados Belem Belize Boa_Vista Brunei Campo_Grande Cancun Cape_Verde Caracas Cayenne Cayman
    Colombo Costa_Rica Cuiaba Curacao Darwin Dili Dominica Eirunepe El_Salvador Fortaleza Grand_Turk
    Grenada Guadeloupe Guayaquil Guyana Havana Ho_Chi_Minh Jakarta Jamaica Jayapura Kralendijk
    Kuala_Lumpur Kuching Lindeman Lower_Princes Maceio Makassar Managua Manaus Manila Marigot
    Martinique Merida Montserrat Nassau Noronha Panama Paramaribo Phnom_Penh Pontianak
    Port-au-Prince Port_of_Spain Porto_Velho Puerto_Rico Rangoon Recife Rio_Branco Saigon Santarem
    Santo_Domingo Singapore St_Barthelemy St_Helena St_Kitts St_Lucia St_Thomas St_Vincent
    Tegucigalpa Tortola Vientiane Yangon`,
  highlands: 'Addis_Ababa Asmara Asmera Bogota Guatemala Kigali La_Paz Mexico_City Nairobi',
  warmSouth: `Antananarivo Asuncion Blantyre Brisbane Easter Gaborone Harare Lima Lusaka Maputo
    Mbabane Norfolk Pitcairn Sao_Paulo Windhoek`,
  south: `Antarctica Argentina Australia Auckland Buenos_Aires Catamarca Chatham Cordoba Coyhaique
    Johannesburg Jujuy Kerguelen Maseru Mendoza Montevideo Punta_Arenas Santiago South_Georgia
    Stanley`,
};

function climateOf(timeZone: string): Climate {
  const climates = Object.keys(PLACES) as Climate[];
  const found = timeZone
    .split('/')
    .flatMap((part) => climates.filter((climate) => PLACES[climate].split(/\s+/).includes(part)));
  return found.at(-1) ?? 'north';
}

/** What the month is usually like where the time zone is. */
export function usualWeather(day: Day, timeZone: string): Weather {
  const initial = YEARS[climateOf(timeZone)].charAt(monthOfYear(day));
  return WEATHERS.find((weather) => weather.startsWith(initial)) ?? 'mild';
}
