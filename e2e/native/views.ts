import { standIn } from './stand-in';

/** Fabric's side of React. It keeps the tree of views, and gives each the window's size. */
export function viewManager(window, later) {
  let root = [];
  let dispatch;
  const box = { x: 0, y: 0, width: window.width, height: window.height };
  const insets = { top: 24, right: 0, bottom: 16, left: 0 };

  function createNode(tag, type, _root, props, handle) {
    const send = (name, event) => later(() => dispatch(handle, name, { ...event, target: tag }));
    if (props?.onLayout) send('topLayout', { layout: box });
    if (type === 'RNCSafeAreaProvider') send('topInsetsChange', { insets, frame: box });
    return { type, props: props ?? {}, children: [] };
  }

  const clone = (node, props, children) => ({
    type: node.type,
    props: { ...node.props, ...props },
    children: [...children],
  });

  const manager = standIn({
    createNode,
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, children) => void (root = children),
    registerEventHandler: (handler) => void (dispatch = handler),
    measure: (_node, found) => found(0, 0, box.width, box.height, 0, 0),
    measureInWindow: (_node, found) => found(0, 0, box.width, box.height),
    measureLayout: (_node, _within, _failed, found) => found(0, 0, box.width, box.height),
  });

  const textOf = (node) => node.props.text ?? node.children.map(textOf).join('');
  const textsIn = (nodes) =>
    nodes.flatMap((node) =>
      node.type === 'RCTText'
        ? [{ text: textOf(node), role: node.props.role ?? node.props.accessibilityRole }]
        : textsIn(node.children),
    );
  return { manager, texts: () => textsIn(root) };
}
