import Constants from 'expo-constants';
import { Button } from '@/components/ui/button';
import type * as Phone from './open-in-app';

/** An invite's link opens in a browser, which hands it on to the phone app by the app's own scheme. */
export const OpenInApp: typeof Phone.OpenInApp = ({ code }) => (
  <Button
    label="Open in the phone app"
    look="link"
    onPress={() => location.assign(`${String(Constants.expoConfig?.scheme)}://join?code=${encodeURIComponent(code)}`)}
  />
);
