import '@expo/metro-runtime';

import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createBrowserServices } from './browser/browserServices';
import './browser/preview.css';

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
