import { setTimeout as delay } from 'node:timers/promises';
import vm from 'node:vm';

import { createFabricHost, getLabel } from './fabricHost';
import { createHermesContext } from './hermesContext';
import {
  createExpoModules,
  createNitroProxy,
  createStub,
  createTurboModules,
  WINDOW_SIZE,
} from './nativeModules';
import { DIAGNOSTICS_KEY, SAVE_DELAY_MS } from '../../src/store/diagnosticsLog';

const FIND_TIMEOUT_MS = 20_000;
const FRAME_MS = 16;
const LOG_LEVEL_ERROR = 3;

const timers = [];

afterEach(() => timers.splice(0).forEach(clearTimeout));

function trackTimer(timer) {
  timers.push(timer);
  return Number(timer);
}

/** Runs `script`, a `vm.Script` of the release bundle, on the fake `services`, as Android starts it. */
export async function launchBundle(script, services) {
  const errors = [];
  const fabric = createFabricHost();

  const context = createHermesContext();
  Object.assign(context, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$handleException: (error) => errors.push(error.stack ?? error),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => undefined,
    nativeLoggingHook: (message, level) => level === LOG_LEVEL_ERROR && errors.push(message),
    nativeFabricUIManager: fabric.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: createTurboModules(services),
    expo: createExpoModules(services, vm.runInContext('Uint8Array', context)),
    // Each function returns a native handle. No worklet runs, so nothing is animated.
    __workletsModuleProxy: new Proxy({}, { get: () => () => createStub() }),
    __reanimatedModuleProxy: createStub(),
    NitroModulesProxy: createNitroProxy(),
    setTimeout: (...timerArguments) => trackTimer(setTimeout(...timerArguments)),
    setInterval: (...timerArguments) => trackTimer(setInterval(...timerArguments)),
    requestAnimationFrame: (onFrame) =>
      trackTimer(setTimeout(() => onFrame(performance.now()), FRAME_MS)),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  });

  function checkErrors() {
    if (errors.length > 0) {
      throw new Error(`The bundle threw or logged:\n${errors.join('\n')}`);
    }
  }

  async function findNode(description, isMatch) {
    const deadlineMs = performance.now() + FIND_TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      checkErrors();
      const node = fabric.listNodes().findLast(isMatch);
      if (node) {
        return node;
      }
      await delay(FRAME_MS);
    }
    const texts = fabric.listNodes().flatMap((node) => node.props.text ?? []);
    throw new Error(`Found no ${description} in: ${texts.join(' | ')}`);
  }

  function findByRole(role, labelPattern) {
    return findNode(
      `${role} ${labelPattern}`,
      (node) =>
        node.props.role === role &&
        !node.props.accessibilityState?.disabled &&
        labelPattern.test(getLabel(node)),
    );
  }

  function findView(viewNamePattern) {
    return findNode(`view ${viewNamePattern}`, (node) => viewNamePattern.test(node.viewName));
  }

  /** Sends the click of TalkBack, which needs no layout. */
  async function pressByRole(role, labelPattern) {
    fabric.dispatchEvent(await findByRole(role, labelPattern), 'topClick');
  }

  script.runInContext(context);
  checkErrors();
  context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  fabric.dispatchEvent(await findView(/^RNCSafeAreaProvider$/), 'topInsetsChange', {
    insets: { top: 24, right: 0, bottom: 48, left: 0 },
    frame: { x: 0, y: 0, ...WINDOW_SIZE },
  });

  return {
    findByRole,
    findView,
    pressByRole,
    findText: (text) => findNode(`text "${text}"`, (node) => node.props.text === text),
    pressButton: (labelPattern) => pressByRole('button', labelPattern),
    openTool: (title) => pressByRole('button', new RegExp(`^${title},`)),
    /** Lists uncaught exceptions, `console.error` messages, and the errors that the app handled. */
    async listErrors() {
      // The margin covers the native calls that a screen makes after it first appears.
      await delay(2 * SAVE_DELAY_MS);
      return [...errors, ...JSON.parse(services.keyValueStorage.rows.get(DIAGNOSTICS_KEY) ?? '[]')];
    },
  };
}
