import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { followRegion } from './src/constants/wording';
import { openDeviceServices } from './src/services/deviceServices';
import { startApp } from './src/startApp';
import { openSession } from './src/store/account/session';

void preventAutoHideAsync();
const services = openDeviceServices();
followRegion(services.region);
const session = openSession(services);

startApp(() => createElement(App, { services, session }));
