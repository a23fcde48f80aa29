// `expo` comes first: it installs the URL implementation that expo-file-system needs.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createNativePlatform } from './platform/native/createNativePlatform';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
