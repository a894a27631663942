/** Something on the screen, found the way a screen reader would. All that is given must match. */
export interface Target {
  role?:
    | 'button'
    | 'radio'
    | 'checkbox'
    | 'textbox'
    | 'tab'
    | 'link'
    | 'heading'
    | 'alert'
    | 'dialog'
    | 'progressbar';
  /** The accessible name. A string must equal it. */
  name?: string | RegExp;
  testId?: string;
  /** A string must be part of it. */
  text?: string | RegExp;
  checked?: boolean;
  within?: Target;
}

const byRole =
  (role: Target['role']) =>
  (name: string | RegExp, within?: Target): Target => ({ role, name, within });

export const button = byRole('button');
export const radio = byRole('radio');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const tab = byRole('tab');
export const link = byRole('link');
export const heading = byRole('heading');
export const text = (text: string | RegExp, within?: Target): Target => ({ text, within });
export const alert = (text?: string | RegExp): Target => ({ role: 'alert', text });
export const checked = (target: Target): Target => ({ ...target, checked: true });

export const dialog: Target = { role: 'dialog' };
export const paywall: Target = { testId: 'paywall' };
export const tile = (name?: string): Target => ({ testId: 'item-tile', text: name });
export const waiting = (name?: RegExp): Target => ({ testId: 'waiting-item', name });
export const day = (date: string, name?: RegExp): Target => ({ testId: `day-${date}`, name });
export const wearCount = (count?: number): Target => ({
  testId: 'wear-count',
  text: count === undefined ? undefined : new RegExp(`^${count}$`),
});

export function describeTarget({ within, ...facts }: Target): string {
  const given = Object.entries(facts).filter(([, value]) => value !== undefined);
  const own = given.map(([key, value]) => `${key} “${String(value)}”`).join(', ');
  return within ? `${own} within ${describeTarget(within)}` : own;
}
