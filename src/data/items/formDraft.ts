import type { Preference } from '../preferences';

/** Which form is meant. */
export interface FormAddress {
  editedId: string | null;
  /** The item that a new one is a copy of. */
  copiedId?: string;
  /** The wish that a new one was. */
  wishId?: string;
}

export interface Draft extends FormAddress {
  values: object;
  /** The browser tab that it was typed in. */
  tabId?: string;
}

/** The open form as it stands, so that a reload or restart loses nothing that was typed. */
export const DRAFT: Preference<Draft | null> = {
  table: 'device_state',
  key: 'item-draft',
  initial: null,
};

function pathOf({ editedId }: FormAddress): string {
  return editedId === null ? '/item/new' : `/item/${editedId}/edit`;
}

export function hrefOf(form: FormAddress): string {
  if (form.wishId) return `${pathOf(form)}?wish=${form.wishId}`;
  return form.copiedId ? `${pathOf(form)}?from=${form.copiedId}` : pathOf(form);
}

export interface BrowserTab {
  id: string;
  loadedPath: string;
}

/** Sending a form's tab to another address is leaving the form on purpose. */
export function wasLeft(draft: Draft, tab: BrowserTab | null): boolean {
  return tab !== null && draft.tabId === tab.id && pathOf(draft) !== tab.loadedPath;
}
