import { plural, t } from '@lingui/core/macro';

import { planDraft } from '@/data/outfits/draft';
import { deletePlans, savePlans, undoPlanChanges } from '@/data/plans/commands';
import type { PlanChange } from '@/data/plans/planEntry';
import { fillWeek } from '@/data/plans/week';
import type { Store } from '@/data/store';
import type { Day } from '@/domain/day';
import type { Plan } from '@/domain/outfit/plan';
import type { Weather } from '@/domain/suggestions/climate';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { useFormat } from './locale';
import { useCommand, type Command } from './useCommand';
import { useUndo } from './useUndo';

/** Each gives true once it is saved, with Undo on offer, and has shown any failure. */
interface PlanCommands extends Omit<Command, 'run'> {
  /** Saves the Log's draft, in place of any plan that its day had. */
  save: (plan: Plan) => Promise<boolean>;
  edit: (plan: Plan) => Promise<boolean>;
  fillWeek: (first: Day, weather: Weather | undefined) => Promise<boolean>;
  remove: (day: Day) => Promise<boolean>;
  change: (
    write: (store: Store) => Promise<PlanChange[]>,
    describe: (changes: PlanChange[]) => string,
  ) => Promise<boolean>;
}

function weekText(planned: number, unfilled: number): string {
  if (planned === 0) {
    return unfilled === 0
      ? t`Those seven days are planned already`
      : t`There is no other outfit at hand that suits the weather`;
  }
  return unfilled === 0
    ? plural(planned, { one: 'Planned # day', other: 'Planned # days' })
    : plural(planned, {
        one: 'Planned # day. Any more would repeat a top.',
        other: 'Planned # days. Any more would repeat a top.',
      });
}

export function usePlanCommands(shownFields?: readonly string[]): PlanCommands {
  const { run, busy, fields } = useCommand(shownFields);
  const offerUndo = useUndo();
  const format = useFormat();

  const change: PlanCommands['change'] = async (write, describe) => {
    const outcome = await run(write);
    if (!outcome.ok) return false;
    const changes = outcome.value;
    if (changes.length === 0) {
      toast(describe(changes));
      return false;
    }
    haptics.success();
    offerUndo(describe(changes), (store) => undoPlanChanges(store, changes));
    return true;
  };

  return {
    busy,
    fields,
    change,
    save(plan) {
      const day = format.day(plan.date, 'long');
      return change(
        (store) => planDraft(store, plan),
        ([saved]) => (saved?.before ? t`Plan changed` : t`Planned for ${day}`),
      );
    },
    edit: (plan) =>
      change(
        (store) => savePlans(store, [plan]),
        () => t`Plan changed`,
      ),
    fillWeek(first, weather) {
      let unfilled = 0;
      return change(
        async (store) => {
          const week = await fillWeek(store, first, weather);
          unfilled = week.unfilled;
          return week.changes;
        },
        (changes) => weekText(changes.length, unfilled),
      );
    },
    remove: (day) =>
      change(
        (store) => deletePlans(store, [day]),
        () => t`Plan removed`,
      ),
  };
}
