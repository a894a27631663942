import { indexBy } from '../lists';
import { photoMatcher } from '../photo/match';
import { colorsInName } from '../spreadsheet/optionWords';
import { foldName, type Garment, type Mention } from './garment';
import { FIT, listNumber, nameFinder, type NameFit } from './names';

export interface Match {
  /** Null unless it is sure. */
  garment: Garment | null;
  /** Without one, the garments that fit it equally, or that another mention claims as well. */
  rivals: Garment[];
}

/** A closet has one row for each garment. A log may spell one garment in several ways. */
export type Sharing = 'one-each' | 'shared';

const BY_MEMORY = FIT.exact + 1;
const BY_PHOTO = FIT.exact + 2;
const BY_ID = FIT.exact + 3;

const OWN_ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

interface Claim extends NameFit {
  mention: Mention;
  score: number;
}

const factsOf = ({ category, kind, color, brand }: Mention) => [
  category,
  kind,
  color,
  foldName(brand),
];

/** For each fact, 1 if both state the same, -1 if they differ, and 0 if one does not say. */
function compared(first: readonly unknown[], second: readonly unknown[]): number[] {
  return first.map((fact, at) => (fact && second[at] ? (fact === second[at] ? 1 : -1) : 0));
}

/** Other facts only decide between garments that fit equally. */
function claimOf(mention: Mention, { garment, fit }: NameFit): Claim {
  const facts = (one: Mention) => [...factsOf(one), foldName(one.name)];
  const agreement = compared(facts(mention), facts(garment)).reduce((sum, one) => sum + one);
  return { mention, garment, fit, score: fit * 100 + agreement };
}

function best(claims: readonly Claim[]): Claim[] {
  const top = claims.reduce((most, { score }) => Math.max(most, score), 0);
  return claims.filter(({ score }) => score === top);
}

/** Whether the sheet itself tells two mentions apart. */
function differ(first: Claim, second: Claim): boolean {
  if (first === second) return false;
  const facts = ({ mention }: Claim) => [
    ...factsOf({ ...mention, color: mention.color ?? colorsInName(mention.name)[0] ?? null }),
    mention.sheetId,
    listNumber(mention.name),
  ];
  return first.fit === FIT.loose || compared(facts(first), facts(second)).includes(-1);
}

/** Which of the claims on one garment stand. */
function upheld(claims: readonly Claim[], sharing: Sharing): readonly Claim[] {
  if (claims.length === 1) return claims;
  const leaders = best(claims);
  if (sharing === 'one-each') {
    // A row that was copied to start another keeps its Id.
    return leaders.length === 1 || leaders[0]?.fit === BY_ID ? leaders.slice(0, 1) : [];
  }
  const isSettled = ({ fit }: Claim): boolean => fit >= BY_MEMORY;
  const agreesWith = (others: readonly Claim[]) => (claim: Claim) =>
    isSettled(claim) || !others.some((other) => differ(claim, other));
  const agreeing = claims.filter(agreesWith(leaders));
  return agreeing.filter((claim) => leaders.includes(claim) || agreesWith(agreeing)(claim));
}

/**
 * The garment that each mention means: by its Id, then its photo, then an earlier import's pairing,
 * then a name that is unique on both sides. A sample's name is made up, so it matches nothing.
 */
export function matchGarments(
  mentions: readonly Mention[],
  garments: readonly Garment[],
  sharing: Sharing,
): Match[] {
  const byId = indexBy(garments, ({ id, sheetId }) => [id, sheetId]);
  const byKey = indexBy(garments, ({ sheetNames }) => sheetNames);
  const withPhoto = photoMatcher(
    (mentions.some(({ fileName }) => fileName !== '') ? garments : []).flatMap((garment) => [
      { garment, fileName: garment.fileName },
      { garment, fileName: garment.takenPhotoId === null ? '' : `${garment.takenPhotoId}.jpg` },
    ]),
  );
  let findName: ReturnType<typeof nameFinder> | undefined;
  const named = (mention: Mention): NameFit[] => {
    if (mention.name === '' || garments.length === 0) return [];
    findName ??= nameFinder(
      garments.filter(({ isSample }) => !isSample),
      mentions,
    );
    return findName(mention);
  };

  // Any sheet may number its rows from 1, so such Ids count only if the names bear them out.
  const numbered = mentions.filter(
    ({ sheetId, name }) => name !== '' && byId.has(sheetId) && !OWN_ID.test(sheetId),
  );
  const borneOut = numbered.filter((mention) =>
    named(mention).some(({ garment }) => garment.sheetId === mention.sheetId),
  );
  const trustsNumbers = borneOut.length * 2 >= numbered.length;

  // An unknown Id of ours is a deleted item's, unless the whole sheet comes from another wardrobe.
  const isFromHere = mentions.some(({ sheetId }) => byId.has(sheetId) && OWN_ID.test(sheetId));
  const byName = (mention: Mention): NameFit[] => {
    if (!OWN_ID.test(mention.sheetId)) return named(mention);
    return isFromHere ? [] : named(mention).filter(({ fit }) => fit === FIT.exact);
  };

  function candidates(mention: Mention): NameFit[] {
    const { sheetId, fileName, key = '' } = mention;
    const as = (fit: number, found: readonly Garment[] = []): NameFit[] | undefined =>
      found.length > 0 ? found.map((garment) => ({ garment, fit })) : undefined;
    const isMeant = ({ id }: Garment) => trustsNumbers || id === sheetId || OWN_ID.test(sheetId);
    return (
      as(BY_ID, byId.get(sheetId)?.filter(isMeant)) ??
      as(BY_PHOTO, [...new Set(withPhoto(fileName).map(({ garment }) => garment))]) ??
      as(BY_MEMORY, byKey.get(key)) ??
      byName(mention)
    );
  }

  const wanted = mentions.map((one) => best(candidates(one).map((fit) => claimOf(one, fit))));
  const single = wanted.flatMap((claims) => (claims.length === 1 ? claims : []));
  const byGarment = indexBy(single, ({ garment }) => [garment.id]);
  const sure = new Set([...byGarment.values()].flatMap((claims) => upheld(claims, sharing)));
  return wanted.map((claims) =>
    claims[0] && sure.has(claims[0])
      ? { garment: claims[0].garment, rivals: [] }
      : { garment: null, rivals: claims.map(({ garment }) => garment) },
  );
}
