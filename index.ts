import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { openDeviceServices } from './src/services/deviceServices';

const services = openDeviceServices();

registerRootComponent(() => createElement(App, { services }));
