// The router's own entry draws in a transition, which React throws away and redoes when the first sync arrives.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
import type * as Phone from './start-screens';

/** The first sync leaves first, and travels while the screens' code runs. */
export const startScreens: typeof Phone.startScreens = (dataLoaded) => {
  void dataLoaded.then(() => setTimeout(() => registerRootComponent(App)));
};
