import { standIn } from './stand-in';

const constants = (values, methods = {}) => standIn({ getConstants: () => values, ...methods });

/** Takes the requests of React Native's XMLHttpRequest to the real backend. */
function networking({ platform, server, emit, pending, report }) {
  let last = 0;
  async function send(id, method, url, headers, data) {
    pending.add(id);
    const reply = await server.inject({ method, url, headers, payload: data?.string });
    if (reply.statusCode >= 500) report(`${method} ${url}: ${reply.body}`);
    emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
    emit('didReceiveNetworkData', [id, reply.body]);
    emit('didCompleteNetworkResponse', [id, null, false]);
    pending.delete(id);
  }
  function onIos({ method, url, headers, data }, started) {
    started(++last);
    void send(last, method, url, { ...headers }, data);
  }
  const onAndroid = (method, url, id, headers, data) =>
    void send(id, method, url, Object.fromEntries(headers), data);
  return standIn({ sendRequest: platform === 'ios' ? onIos : onAndroid });
}

function storage(stored: Map<string, string>) {
  const answering = (work) => (asked, done) => done(null, work(asked));
  return standIn({
    multiGet: answering((keys) => keys.map((key) => [key, stored.get(key) ?? null])),
    multiSet: answering((pairs) => pairs.forEach(([key, value]) => stored.set(key, value))),
    multiRemove: answering((keys) => keys.forEach((key) => stored.delete(key))),
    getAllKeys: (done) => done(null, [...stored.keys()]),
  });
}

export function reactNativeModules(device) {
  const { platform, window, link, report, later } = device;
  const screen = { ...window, scale: 2, fontScale: 1 };
  const links = standIn({ getInitialURL: async () => link });
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(platform === 'ios' ? { osVersion: '18.0' } : { Version: 34 }),
    }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    AppState: constants({ initialAppState: 'active' }),
    ExceptionsManager: standIn({ reportException: ({ message }) => report(message) }),
    NativeMicrotasksCxx: { queueMicrotask: later },
    NativeReactNativeFeatureFlagsCxx: {},
    NativePerformanceCxx: standIn({ now: () => performance.now() }),
    Networking: networking(device),
    LinkingManager: links,
    IntentAndroid: links,
    // Names that AsyncStorage tries first, for Windows.
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: storage(device.stored),
    RNCNetInfo: standIn({ getCurrentState: async () => ({ type: 'wifi', isConnected: true }) }),
  };
}
