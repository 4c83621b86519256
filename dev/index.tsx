import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/App';
import type { NativeViews } from '@/contexts/appContext';
import { createAppServices } from '@/services/appServices';

import { createPreviewServices } from './preview';
import { parseConditions } from './preview/conditions';
import { applyFontScale } from './preview/fontScale';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';

const conditions = parseConditions(window.location.search);
applyFontScale(conditions.fontScale);

const services = createAppServices(createPreviewServices(conditions));
const nativeViews: NativeViews = {
  DateTimePicker: PreviewDateTimePicker,
  MagicTapView: View,
  focusView() {},
  announceText() {},
  setAppearance() {},
};

function Root(): ReactElement {
  return <App services={services} nativeViews={nativeViews} />;
}

registerRootComponent(Root);
