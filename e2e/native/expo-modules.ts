import { randomFillSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { standIn } from './stand-in';

const { expo: config } = JSON.parse(
  readFileSync(new URL('../../frontend/app.json', import.meta.url), 'utf8'),
);

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

/** A capital starts the name of a class, which the module's JavaScript may extend. */
function anyMember(name: string) {
  if (/^[A-Z]/.test(name)) return class extends EventEmitter {};
  return name.endsWith('Async') ? async () => undefined : () => undefined;
}

/** `globalThis.expo`, through which Expo's packages reach their native halves. */
export function expoModules({ link, keychain }) {
  const known = {
    ExponentConstants: { manifest: config, executionEnvironment: 'bare' },
    ExpoLinking: { getLinkingURL: () => link },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoCrypto: { getRandomValues: randomFillSync, randomUUID },
    ExpoLocalization: {
      getLocales: () => [
        { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
      ],
      getCalendars: () => [{ timeZone: 'UTC' }],
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    },
  };
  const absent = ['ExpoUpdates', 'ExpoGo', 'ExpoDevLauncher', 'EXDevLauncher', 'ExpoObserve'];
  const { addListener } = EventEmitter.prototype;
  return {
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject: class extends EventEmitter {},
    SharedRef: class extends EventEmitter {},
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: new Proxy(
      {},
      {
        get: (_, name) =>
          absent.includes(name) ? undefined : standIn({ addListener, ...known[name] }, anyMember),
      },
    ),
  };
}
