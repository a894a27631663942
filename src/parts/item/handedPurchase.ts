import { useEffect, useState } from 'react';

import type { PreparedPhoto } from '@/domain/photo/photo';

import type { FormValues } from '../fields/formValues';

export interface Purchase {
  values: FormValues;
  photo: PreparedPhoto;
}

/** A photo that is not stored does not fit in a route, so it waits here until the form opens. */
let handed: Purchase | undefined;

/** Call it just before going to the item form. */
export function handPurchase(purchase: Purchase | undefined): void {
  handed = purchase;
}

/** What this form was opened with. Nothing after a reload. */
export function useHandedPurchase(): Purchase | undefined {
  useEffect(() => handPurchase(undefined), []);
  return useState(() => handed)[0];
}
