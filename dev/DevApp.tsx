import { type ReactElement, use } from 'react';

import { App } from '../App';
import type { DevEnvironment } from './dev.types';
import { DevControls } from './DevControls';

export function DevApp({ environment }: { environment: Promise<DevEnvironment> }): ReactElement {
  const { services, actions } = use(environment);
  return (
    <>
      <App services={services} />
      <DevControls actions={actions} />
    </>
  );
}
