import type { Preference } from '@/data/preferences';
import type { FormValues } from '@/parts/fields/formValues';

/** The form as it stood when the camera opened, since Android may restart the app meanwhile. */
export const DRAFT: Preference<{ editedId: string | null; values: FormValues } | null> = {
  table: 'device_state',
  key: 'item-draft',
  initial: null,
};
