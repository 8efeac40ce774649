import { registerRootComponent } from 'expo';
import { createApp, createUnconfiguredApp } from './src/App';
import { phonePush } from './src/data/device/phonePush';
import { readEnvironment } from './src/data/environment';
import { connect } from './src/data/firebase/connect';

const { firebase, serverSendsPush, missing } = readEnvironment();

registerRootComponent(
  missing.length > 0
    ? createUnconfiguredApp(missing)
    : createApp({ client: connect(firebase), placeSearch: null, push: serverSendsPush ? phonePush : null }),
);
