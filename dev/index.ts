import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createBrowserServices } from './browser/browserServices';
import './browser/preview.css';

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
