import type { AppProcess } from '../appProcess';
import { scrollTo } from './scrolling';
import type { Props, ShadowNode } from './view';
import type { EventHandler } from './viewTree';

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** React sends only what changed, and null for what is gone. */
function merged(props: Props, changes: Props | null): Props {
  const entries = Object.entries({ ...props, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
}

/** `nativeFabricUIManager`, through which React builds the tree of views. */
export function installFabric({ realm, views }: AppProcess): void {
  const clone = (node: ShadowNode, children: ShadowNode[], changes?: Props): ShadowNode => ({
    ...node,
    children: [...children],
    props: changes ? merged(node.props, changes) : node.props,
  });
  realm.__nativeComponentRegistry__hasComponent = () => true;
  realm.nativeFabricUIManager = {
    createNode: (tag: number, name: string, _root: number, props: Props | null, handle: unknown) =>
      ({ tag, name, props: merged({}, props), children: [], handle }) satisfies ShadowNode,
    cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) => clone(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) => clone(node, [], props),
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot(rootTag: number, children: ShadowNode[]) {
      if (rootTag === views.rootTag) views.commit(children);
    },
    registerEventHandler: (handler: EventHandler) => (views.handleEvent = handler),
    findShadowNodeByTag_DEPRECATED: (tag: number) => views.find(tag)?.shadow,
    dispatchCommand({ tag }: ShadowNode, command: string, given: unknown[]) {
      const view = views.find(tag);
      if (!view) return;
      const [x, y] = given as [number, number];
      if (command === 'scrollTo') scrollTo(views, view, { x, y });
      if (command === 'scrollToEnd') scrollTo(views, view, { x: Infinity, y: Infinity });
      if (command === 'focus') views.send(view, 'topFocus');
      if (command === 'blur') views.send(view, 'topBlur');
      if (command === 'setTextAndSelection' && typeof given[1] === 'string') {
        views.setProps(view, { text: given[1] });
      }
    },
    setIsJSResponder: () => undefined,
    sendAccessibilityEvent: () => undefined,
    configureNextLayoutAnimation: () => undefined,
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () =>
      /^top(Touch(Start|End)|Change)$/.test(views.currentEvent ?? '')
        ? PRIORITY.discrete
        : PRIORITY.default,
  };
}
