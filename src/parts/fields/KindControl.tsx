import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { kindsOf, type Kind } from '@/domain/item/kinds';
import { categoryLabel, fieldLabel } from '@/text/fields';
import { kindLabel } from '@/text/kinds';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { RadioGroup } from '@/ui/RadioGroup';

import { ChoiceFrame, type ChoiceFrameProps } from './ChoiceFrame';
import type { ControlProps } from './controlProps';
import { readValues } from './formValues';
import { chosenKind } from './kindChoice';

/** The kinds of the chosen category, the user's own among them, and a way to name another. */
export function KindControl({
  values,
  context,
  change,
  error,
  guess,
}: ControlProps & Pick<ChoiceFrameProps, 'guess'>): ReactElement {
  const [isOpened, setOpened] = useState(false);
  const [hasTried, setTried] = useState(false);
  const { category, kind, newKind } = values;
  if (category === null) {
    return (
      <ChoiceFrame name="kind" hint={t`Choose a category to see its kinds.`}>
        {null}
      </ChoiceFrame>
    );
  }

  const isNaming = isOpened || newKind !== '';
  const chosen = chosenKind(values, context);
  const known = new Set<Kind>([...kindsOf(category), ...(context.ownKinds[category] ?? [])]);
  if (kind !== null) known.add(kind);
  const problem = (): string | undefined => readValues(values, context).problems.kind;

  const close = (filing?: Partial<typeof chosen>): void => {
    setOpened(false);
    setTried(false);
    change((draft) => Object.assign(draft, filing, { newKind: '' }));
  };
  const clear = (): void => {
    close({ kind: null });
    change((draft) => draft.cleared.push('kind'));
  };
  const add = (): void => (problem() === undefined ? close(chosen) : setTried(true));
  const movesTo = chosen.category !== category && chosen.category && categoryLabel(chosen.category);

  return (
    <ChoiceFrame
      name="kind"
      guess={guess}
      error={isNaming ? undefined : error}
      onClear={chosen.kind === null ? undefined : clear}
    >
      <RadioGroup
        label={fieldLabel('kind')}
        options={[...known]}
        labelOf={kindLabel}
        value={chosen.kind}
        // The category may be a guess so far, and choosing one of its kinds confirms it.
        onChange={(option) => close({ category, kind: option })}
      >
        {!isNaming && <Chip label={t`New kind`} icon={Plus} onPress={() => setOpened(true)} />}
      </RadioGroup>
      {isNaming && (
        <Column gap="sm">
          <Field
            label={t`Kind name`}
            autoFocus={isOpened}
            enterKeyHint="done"
            value={newKind}
            hint={movesTo ? t`This kind is under ${movesTo}, so the category changes.` : undefined}
            error={error ?? (hasTried ? problem() : undefined)}
            onFocus={() => setOpened(true)}
            onChangeText={(typed) =>
              change((draft) => Object.assign(draft, { category, newKind: typed }))
            }
            onSubmitEditing={add}
          />
          <Row wrap>
            <Button label={t`Add kind`} variant="secondary" onPress={add} />
            <Button label={t`Cancel`} variant="quiet" onPress={() => close()} />
          </Row>
        </Column>
      )}
    </ChoiceFrame>
  );
}
