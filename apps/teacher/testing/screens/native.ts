// Stand-ins for the parts of a phone that Node lacks. All else in a screen test is the app itself.

jest.mock('expo-sqlite', () => {
  const { Disk } = require('../sync/disk');
  const disk = new Disk();
  return { openDatabaseAsync: async () => disk.connect() };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: require('../../app.config').default },
  };
});

// The library's own code for browsers, over Node's Web Crypto.
jest.mock('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const getItem = (name) => items.get(name) ?? null;
  return {
    getItem,
    getItemAsync: async (name) => getItem(name),
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

// Node has no app bundle to read assets from.
jest.mock('@/services/quran/assets', () => ({
  loadQuranFont: async () => {},
  readQuranAsset: () => require('node:fs/promises').readFile(`${__dirname}/../../assets/quran/pages.txt`, 'utf8'),
}));

jest.mock('expo-network', () => {
  const state = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  return {
    getNetworkStateAsync: async () => state,
    useNetworkState: () => state,
    addNetworkStateListener: () => ({ remove() {} }),
  };
});

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Android's dialogs. Each stays open unless a test answers for it.
const mockDialog = () => ({ open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() });
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockDialog());

require('@shopify/flash-list/jestSetup');

globalThis.WebSocket = require('ws');

// Loading the app blocks Node for seconds, in which the server closes idle connections unseen. So none is kept open.
const http = require('node:http');
http.globalAgent.keepAlive = false;
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, init) => nodeFetch(url, { ...init, headers: { ...init?.headers, Connection: 'close' } });
