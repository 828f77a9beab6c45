import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { openDeviceServices } from './src/services/deviceServices';
import { openSession } from './src/store/account/session';

void preventAutoHideAsync();
const services = openDeviceServices();
const session = openSession(services);

registerRootComponent(() => createElement(App, { services, session }));
