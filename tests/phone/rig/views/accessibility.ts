import type { Phone } from '../phone';
import { drawnChildren } from './touch';
import { isInput, isModal, isText, textOf, type View } from './view';

/** What a screen reader would find: a view of the app, or a part of a system alert. */
export interface Element {
  role?: string;
  name?: string;
  testId?: string;
  /** All the text inside it. */
  text: string;
  isText?: boolean;
  value?: string;
  checked?: boolean;
  disabled?: boolean;
  children: Element[];
  view?: View;
  press?: () => void;
}

interface AccessibilityProps {
  role?: string;
  accessibilityRole?: string;
  accessibilityLabel?: string;
  accessibilityState?: { checked?: boolean; disabled?: boolean };
  testID?: string;
}

const WEB_ROLES: Record<string, string> = { header: 'heading', image: 'img' };
const NAMED_BY_TEXT = ['button', 'checkbox', 'radio', 'tab', 'link', 'heading', 'header'];

const isHidden = ({ props }: View) =>
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

function describeView(phone: Phone, view: View): Element {
  const props: AccessibilityProps = view.props;
  const drawn = isText(view) ? [] : drawnChildren(phone.app.views, view);
  const sole = drawn.findLast(
    (child) => phone.platform === 'ios' && child.props.accessibilityViewIsModal,
  );
  const children = (sole ? [sole] : drawn)
    .filter((child) => !isHidden(child))
    .map((child) => describeView(phone, child));
  const text = isText(view) ? textOf(view) : children.map((child) => child.text).join('');
  const implied = isInput(view)
    ? 'textbox'
    : isModal(view) && drawn.length > 0
      ? 'dialog'
      : undefined;
  const role = props.role ?? props.accessibilityRole ?? implied;
  return {
    role: WEB_ROLES[role ?? ''] ?? role,
    name: props.accessibilityLabel ?? (NAMED_BY_TEXT.includes(role ?? '') ? text : undefined),
    testId: props.testID,
    text,
    isText: isText(view),
    value: isInput(view) ? textOf(view) : undefined,
    checked: props.accessibilityState?.checked,
    disabled: props.accessibilityState?.disabled,
    children,
    view,
  };
}

/** What is in front: a system screen, else a modal, else the app's own screen. */
export function describeScreen(phone: Phone): Element {
  const screen = phone.systemScreens.at(-1);
  const { views } = phone.app;
  let front: Element;
  if (!screen) front = describeView(phone, views.modals.front ?? views.root);
  else if (screen.kind !== 'alert')
    front = { role: 'system', name: screen.kind, text: '', children: [] };
  else {
    const { text } = screen;
    const buttons = screen.buttons.map(({ label, press }) => ({
      role: 'button',
      name: label,
      text: label,
      children: [],
      press() {
        phone.close(screen);
        press();
      },
    }));
    front = { role: 'dialog', text, children: [{ text, isText: true, children: [] }, ...buttons] };
  }
  return { text: front.text, children: [front] };
}

export function descendants({ children }: Element): Element[] {
  return children.flatMap((child) => [child, ...descendants(child)]);
}

/** The screen as lines of text, for the message of a failure. */
export function outline(element: Element): string[] {
  const { role, name, testId, text, isText, value, checked, children } = element;
  const facts = [role, (name ?? (isText && text)) && `“${name ?? text}”`, testId && `#${testId}`];
  const line = [...facts, value && `= ${value}`, checked && 'checked'].filter(Boolean).join(' ');
  const inside = children.flatMap(outline).filter((each) => each !== `“${name}”`);
  return line ? [line, ...inside.map((each) => `  ${each}`)] : inside;
}
