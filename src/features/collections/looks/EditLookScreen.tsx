import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { changeLook } from '@/data/collections/looks';

import { MissingCollection } from '../MissingCollection';
import { LookEditor } from './LookEditor';
import { useStartingLook } from './useStartingLook';

export function EditLookScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const look = useStartingLook(id);
  if (!look) return <MissingCollection isGone={look === null} />;
  return (
    <LookEditor
      title={t`Edit look`}
      draftKey={`edit ${id}`}
      start={{ ...look, isArranging: true }}
      save={(store, pieces) => changeLook(store, id, pieces)}
      onSaved={() => router.dismissTo(`/collections/${id}`)}
    />
  );
}
