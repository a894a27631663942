export const TAG_NAME_LENGTH = 24;

export interface Tag {
  id: string;
  name: string;
  itemCount: number;
}
