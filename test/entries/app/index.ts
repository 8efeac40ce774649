import { registerRootComponent } from 'expo';
import { connectToServingStack } from '../../../dev/app/servingStack';
import { createApp } from '../../../src/App';

// Production's entry, with the emulators in place of a Firebase project and nothing else added.
registerRootComponent(createApp({ client: connectToServingStack(), placeSearch: null, push: null }));
