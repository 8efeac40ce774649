import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { bundledPlaceSearch } from './app/bundledPlaceSearch';
import { outboxPush } from './app/outboxPush';
import { connectToServingStack, servingStack } from './app/servingStack';

registerRootComponent(
  createApp({ client: connectToServingStack(), placeSearch: bundledPlaceSearch, push: outboxPush(servingStack()) }),
);
