import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevEnvironment } from './createDevEnvironment';
import { DevApp } from './DevApp';

const environment = createDevEnvironment();

registerRootComponent(() => createElement(DevApp, { environment }));
