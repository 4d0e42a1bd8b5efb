import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { requireHttpsUrl } from '@/services/api/apiUrl';
import { createHttpApi } from '@/services/api/httpApi';
import { deviceServices, type Services } from '@/services/services';

const services: Services = {
  ...deviceServices,
  api: createHttpApi(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL)),
};

registerRootComponent(() => createElement(App, { services }));
