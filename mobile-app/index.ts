import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeAdapters } from '@/adapters/createNativeAdapters';
import { App } from '@/App';
import { getApiUrl } from '@/config/appConfig';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { apiUrl: getApiUrl(), adapters }));
