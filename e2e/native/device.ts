import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createContext, Script } from 'node:vm';
import { expoModules } from './expo-modules';
import { reactNativeModules } from './react-native-modules';
import { standIn } from './stand-in';
import { viewManager } from './views';

export function exportedBundle(platform: string) {
  const folder = new URL(
    `../../frontend/dist/native/_expo/static/js/${platform}/`,
    import.meta.url,
  );
  const filename = fileURLToPath(new URL(readdirSync(folder)[0], folder));
  return new Script(readFileSync(filename, 'utf8'), { filename });
}

function timers(report) {
  const running = new Map();
  let [last, stopped] = [0, false];
  const guarded =
    (run, ...args) =>
    () => {
      try {
        if (!stopped) run(...args);
      } catch (error) {
        report(error);
      }
    };
  const start =
    (native) =>
    (run, wait, ...args) => {
      running.set(++last, native(guarded(run, ...args), wait).unref());
      return last;
    };
  const clear = (id) => clearTimeout(running.get(id));
  const globals = {
    setTimeout: start(setTimeout),
    setInterval: start(setInterval),
    requestAnimationFrame: (run) => start(setTimeout)(run, 16, performance.now()),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
  function stop() {
    stopped = true;
    running.forEach((timer) => clearTimeout(timer));
  }
  return { globals, guarded, stop };
}

/** Expo looks among these for its development tools, which a release lacks. */
const unlisted = (name) => (/^E[Xx]/.test(name) ? null : standIn());

/** Starts a bundle as React Native's host does, with stand-ins for all that is native. */
export function startApp(bundle: Script, device) {
  const errors: string[] = [];
  const report = (error) => void errors.push(String(error?.stack ?? error).slice(0, 1500));
  const clock = timers(report);
  const app = createContext({ ...clock.globals, RN$Bridgeless: true });
  const views = viewManager(device.window, clock.globals.setTimeout);
  const parts = {
    ...device,
    report,
    later: (run) => queueMicrotask(clock.guarded(run)),
    emit: (...event) => clock.guarded(() => app.__rctDeviceEventEmitter.emit(...event))(),
    pending: new Set(),
  };
  const modules = reactNativeModules(parts);
  Object.assign(app, {
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: new Proxy(modules, {
      get: (known, name) => (name in known ? known[name] : unlisted(name)),
    }),
    expo: expoModules(parts),
    nativeLoggingHook: (message, level) => level >= 3 && report(message),
    nativePerformanceNow: () => performance.now(),
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({
      ViewManagerNames: [],
      LazyViewManagersEnabled: true,
    }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    // What Hermes brings.
    TextEncoder,
    atob,
    HermesInternal: { hasPromise: () => true },
  });
  bundle.runInContext(app);
  if (errors.length > 0) throw new Error(errors.join('\n'));
  app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  return { errors, pending: parts.pending, texts: views.texts, stop: clock.stop };
}
