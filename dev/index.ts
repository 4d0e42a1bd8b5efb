// The development entry point: the real or the fake API, on a phone or in the browser preview.

import { App } from '@/App';
import { createHttpApi } from '@/services/api/httpApi';
import { deviceServices, type Services } from '@/services/services';
import { getExpoGoProjectConfig, registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browserServices';
import { createFakeApi } from './fakeApi';

const DEFAULT_API_PORT = 8080;

const isBrowser = Platform.OS === 'web';
const query = new URLSearchParams(isBrowser ? window.location.search : '');

/** Returns EXPO_PUBLIC_API_URL, or EXPO_PUBLIC_API_PORT on the host that served the bundle. */
function getApiUrl(): string {
  const bundleHost = isBrowser ? window.location.host : getExpoGoProjectConfig()?.debuggerHost;
  const hostname = (bundleHost ?? 'localhost').replace(/:\d+$/, '');
  const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${port}`;
}

function createApi(): Services['api'] {
  if ((query.get('api') ?? process.env.EXPO_PUBLIC_API_MODE) !== 'fake') {
    return createHttpApi(getApiUrl());
  }
  const fakeApi = createFakeApi();
  // Lets the JavaScript console call `fakeApi.setBehavior`.
  Object.assign(globalThis, { fakeApi });
  return fakeApi;
}

const services: Services = {
  ...(isBrowser ? createBrowserServices(query.get('voices') ?? 'hi,gu') : deviceServices),
  api: createApi(),
};

registerRootComponent(() => createElement(App, { services }));
