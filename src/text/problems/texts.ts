/** A text for each code of an area, so that a code without one does not compile. */
export type Texts<Area extends { code: string }> = {
  readonly [Code in Area['code']]: (values: Area & { code: Code }) => string;
};

export function textFrom<Area extends { code: string }>(texts: Texts<Area>, coded: Area): string {
  return texts[coded.code as Area['code']](coded);
}
