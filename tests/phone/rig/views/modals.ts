import type { Phone } from '../phone';
import { isModal, lineage, type View } from './view';
import type { ViewTree } from './viewTree';

const DISMISSAL_MS = 400;

/**
 * Native modals, after RCTModalHostViewComponentView.mm and RNSScreenStack.mm. On iOS a controller
 * presents one at a time. React Native asks once, and a refused modal stays as an empty view.
 */
export class Modals {
  /** From back to front, with those that are still sliding away. */
  private presented: View[] = [];
  private readonly leaving = new Set<View>();
  private wanted: View[] = [];

  constructor(
    private readonly views: ViewTree,
    private readonly phone: Phone,
  ) {}

  /** The one that takes touches. */
  get front(): View | undefined {
    return this.presented.findLast((view) => !this.leaving.has(view));
  }

  get refused(): View[] {
    return this.wanted.filter((view) => !this.presented.includes(view));
  }

  /** Whether the view is a screen that iOS shows apart from its stack. */
  isModalScreen({ name, props }: View): boolean {
    const { stackPresentation = 'push' } = props;
    return this.phone.platform === 'ios' && name.startsWith('RNS') && stackPresentation !== 'push';
  }

  update(all: View[]): void {
    const before = this.wanted;
    this.wanted = all.filter(
      (view) => (isModal(view) && view.props.visible !== false) || this.isModalScreen(view),
    );
    for (const view of before) if (!this.wanted.includes(view)) this.dismiss(view);
    for (const view of this.wanted) if (!before.includes(view)) this.present(view);
  }

  private present(view: View): void {
    if (this.phone.platform === 'ios') {
      const presenter = lineage(view.parent).find((each) => this.presented.includes(each));
      if (this.isModalScreen(view)) {
        // The stack first dismisses any modal that is not one of its own screens.
        for (const other of this.presented.filter(isModal)) this.dismiss(other);
      } else if (presenter !== this.presented.at(-1)) return;
    }
    this.presented.push(view);
    if (isModal(view)) this.views.send(view, 'topShow');
  }

  private dismiss(view: View): void {
    const finish = () => {
      this.presented = this.presented.filter((other) => other !== view);
      this.leaving.delete(view);
    };
    if (this.phone.platform === 'android') return finish();
    this.leaving.add(view);
    this.phone.loop.post(() => {
      finish();
      if (isModal(view)) this.views.send(view, 'topDismiss');
    }, DISMISSAL_MS);
  }
}
