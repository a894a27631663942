import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { createCollection } from '@/data/collections/commands';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { NameSheet } from '@/parts/NameSheet';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';

interface SaveCapsuleProps {
  pieces: Item[];
  suggestedName: string;
  /** Whether leaving would lose choices that the user made. */
  isChanged: boolean;
}

export function SaveCapsule({ pieces, suggestedName, isChanged }: SaveCapsuleProps): ReactElement {
  const allowLeaving = useLeaveGuard(isChanged);
  const [isNaming, setNaming] = useState(false);
  return (
    <>
      <Button
        label={t`Save capsule`}
        disabled={pieces.length === 0}
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <NameSheet
          title={t`Name this capsule`}
          confirmLabel={t`Save`}
          initialName={suggestedName}
          save={(store, name) =>
            createCollection(store, { kind: 'capsule', name, itemIds: idsOf(pieces) })
          }
          onSaved={(id) => {
            haptics.success();
            allowLeaving();
            router.replace(`/collections/${id}`);
          }}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
