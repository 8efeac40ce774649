import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Client } from '../../src/data/firebase/client';
import { connect } from '../../src/data/firebase/connect';
import { USUAL_PORTS, type StackAddress } from '../stack/addresses';
import { EMULATOR_OPTIONS, pointAtEmulators } from '../stack/emulatorClient';

/** The emulators run beside whatever served the app, so one build works with any stack, in a browser or on a phone. */
export function servingStack(): StackAddress {
  const [host = '', port] = (Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '')).split(':');
  return { host: host === 'localhost' ? '127.0.0.1' : host, offset: Number(port) - USUAL_PORTS.app };
}

export function connectToServingStack(): Client {
  return pointAtEmulators(connect(EMULATOR_OPTIONS), servingStack());
}
