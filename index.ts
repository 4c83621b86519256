import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { addAndroidServices } from '@/platform/android';
import { createExpoServices } from '@/platform/expo';
import { addIosServices } from '@/platform/ios';
import { nativeViews } from '@/platform/nativeViews';
import { createAppServices } from '@/services/appServices';

const addPlatformServices = Platform.OS === 'ios' ? addIosServices : addAndroidServices;

// The scheduler starts with the bundle, because Android's service loads it without mounting a component.
const services = createAppServices(addPlatformServices(createExpoServices()));

function Root(): ReactElement {
  return createElement(App, { services, nativeViews });
}

registerRootComponent(Root);
