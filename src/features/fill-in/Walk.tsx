import { plural, t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { FieldName } from '@/domain/item/fields';
import { isCutOut, type Item } from '@/domain/item/item';
import type { InputHandle } from '@/parts/fields/controlProps';
import { GarmentField, isTyped } from '@/parts/fields/GarmentField';
import { LargePhoto } from '@/parts/photo/LargePhoto';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { goBack, Screen, type ScrollHandle } from '@/ui/Screen';
import { RADIUS, space, useColors } from '@/ui/theme';

import { useAnswers } from './useAnswers';

interface WalkProps {
  items: readonly [Item, ...Item[]];
  names: readonly FieldName[];
}

/** One item at a time. The text inputs stay mounted throughout, so the keyboard stays open. */
export function Walk({ items, names }: WalkProps): ReactElement {
  const colors = useColors();
  const [index, setIndex] = useState(0);
  const [hasTried, setTried] = useState(false);
  const item = items[index] ?? items[0];
  const answers = useAnswers(items, item);
  const release = useLeaveGuard(answers.hasUnsaved);
  const inputs = useRef(new Map<FieldName, InputHandle | null>());
  const fields = useRef<ScrollHandle>(null);
  const isFinishing = useRef(false);
  const typedNames = names.filter(isTyped);
  const [position, count, failures] = [index + 1, items.length, answers.failedIds.length];
  const isLast = position === count;

  const focus = (name: FieldName | undefined): void => name && inputs.current.get(name)?.focus();

  function isRight(): boolean {
    const wrong = Object.keys(answers.problems) as FieldName[];
    setTried(wrong.length > 0);
    focus(wrong[0]);
    return wrong.length === 0;
  }

  function step(by: number): void {
    if (!isRight()) return;
    void answers.save();
    setIndex(index + by);
    fields.current?.scrollTo({ y: 0, animated: false });
    focus(typedNames[0]);
  }

  async function finish(): Promise<void> {
    if (isFinishing.current || !isRight()) return;
    isFinishing.current = true;
    isFinishing.current = await answers.saveAll();
    if (!isFinishing.current) return;
    release();
    goBack();
  }

  const next = (): unknown => (isLast ? finish() : step(1));

  /** The keyboard's Next. It makes way for a last field that is not typed, and never skips it. */
  function goOnFrom(name: FieldName): unknown {
    const following = typedNames[typedNames.indexOf(name) + 1];
    if (following) return focus(following);
    return name === names.at(-1) ? next() : Keyboard.dismiss();
  }

  return (
    <Screen
      title={t`Fill in`}
      subtitle={t`${position} of ${count}`}
      scroll={false}
      actions={!isLast && <Button label={t`Done`} variant="quiet" onPress={finish} />}
      toolbar={
        failures > 0 && (
          <Notice
            error
            message={plural(failures, {
              one: '# item is not saved yet. What you typed is kept.',
              other: '# items are not saved yet. What you typed is kept.',
            })}
          >
            <Button
              label={t`Try again`}
              variant="quiet"
              onPress={() => isRight() && answers.saveAll()}
            />
          </Notice>
        )
      }
      footer={
        <Row wrap>
          <Button
            label={t`Previous`}
            variant="secondary"
            repeats
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Button label={isLast ? t`Done` : t`Next`} grow repeats={!isLast} onPress={next} />
        </Row>
      }
    >
      <View style={[styles.stage, isCutOut(item) && { backgroundColor: colors.backdrop }]}>
        <LargePhoto item={item} fit="contain" label={itemName(item)} />
      </View>
      <ScrollView
        ref={fields}
        keyboardShouldPersistTaps="handled"
        style={styles.fields}
        contentContainerStyle={styles.content}
      >
        {names.map((name) => (
          <GarmentField
            key={isTyped(name) ? name : `${name}/${item.id}`}
            name={name}
            {...answers.form}
            problems={hasTried ? answers.problems : {}}
            inputRef={(input) => void inputs.current.set(name, input)}
            autoFocus={name === typedNames[0]}
            submitKey={isLast && name === names.at(-1) ? 'done' : 'next'}
            onSubmit={() => goOnFrom(name)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The photo takes what the fields and the keyboard leave.
  stage: { flexGrow: 1, minHeight: '35%', marginHorizontal: space.lg, borderRadius: RADIUS },
  fields: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
});
