import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createAppServices } from '@/services/appServices';

import { createPreviewServices } from './preview';
import { parseConditions } from './preview/conditions';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';

const services = createAppServices(createPreviewServices(parseConditions(window.location.search)));

function Root(): ReactElement {
  return <App services={services} DateTimePicker={PreviewDateTimePicker} />;
}

registerRootComponent(Root);
