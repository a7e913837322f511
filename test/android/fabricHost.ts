import { createStub } from './nativeModules';

function cloneNode(node, props, children) {
  return createStub({ ...node, props: { ...node.props, ...props }, children });
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Returns what TalkBack reads for `node`. */
export function getLabel(node) {
  if (node.props.importantForAccessibility === 'no-hide-descendants') {
    return '';
  }
  return node.props.accessibilityLabel ?? node.props.text ?? node.children.map(getLabel).join('');
}

/** The native side of React Native's renderer. It keeps the committed view tree, without layout. */
export function createFabricHost() {
  let rootNodes = [];
  let handleEvent;
  return {
    uiManager: {
      createNode: (tag, viewName, _rootTag, props, instanceHandle) =>
        createStub({ tag, viewName, props: { ...props }, instanceHandle, children: [] }),
      cloneNodeWithNewProps: (node, props) => cloneNode(node, props, node.children),
      cloneNodeWithNewChildren: (node) => cloneNode(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet, child) => childSet.push(child),
      completeRoot(_rootTag, childSet) {
        rootNodes = childSet;
      },
      registerEventHandler(handler) {
        handleEvent = handler;
      },
    },
    listNodes: () => rootNodes.flatMap(listNodes),
    dispatchEvent: (node, eventName, payload) =>
      handleEvent(node.instanceHandle, eventName, { target: node.tag, ...payload }),
  };
}
