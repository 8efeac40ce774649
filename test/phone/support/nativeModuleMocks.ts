import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

jest.mock('expo-file-system', () => {
  const contentByUri = new Map();
  class InMemoryEntry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return contentByUri.has(this.uri);
    }
    create() {
      contentByUri.set(this.uri, '');
    }
    write(content) {
      contentByUri.set(this.uri, content);
    }
    async bytes() {
      return contentByUri.get(this.uri);
    }
  }
  return { File: InMemoryEntry, Directory: InMemoryEntry, Paths: { cache: 'file:///cache' } };
});
