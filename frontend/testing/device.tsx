// Stand-ins for the native modules. A test steers them with jest.mocked(…).

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('react-native-date-picker', () => {
  const { View } = require('react-native');
  return function DateWheel(props) {
    return <View testID="date-wheel" {...props} />;
  };
});

// FlashList draws nothing until it has measured, and its own Jest setup is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(80),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `opticalshop://${path}`,
  resolveScheme: () => 'opticalshop',
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = () => void disk.set(this.uri, new Uint8Array());
    write = (bytes) => void disk.set(this.uri, bytes);
    delete = () => void disk.delete(this.uri);
    bytes = async () => disk.get(this.uri);
    arrayBuffer = async () => new Uint8Array(disk.get(this.uri)).buffer;
  }
  return { File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async ({ html }) => {
    const file = new (require('expo-file-system').File)('file:///cache/printed.pdf');
    file.write(Buffer.from(html));
    return { uri: file.uri };
  }),
}));

// The camera and the photo library refuse, until a test says otherwise.
const mockDenied = { granted: false, status: 'denied', canAskAgain: false };

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(() => [mockDenied, async () => mockDenied]),
  };
});

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => mockDenied),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
