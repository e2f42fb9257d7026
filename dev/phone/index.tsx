import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/app/App';
import '@/platform/native/notification-presses';
import { createNativeServices } from '@/platform/native/services';
import { name as appName } from '../../app.json';
import { createFakeAppStore } from '../stand-ins/fake-app-store';

const SUBSCRIPTION_KEY = 'subscription';

// Android reaches this port of the computer after `adb reverse tcp:4000 tcp:4000`.
const nativeServices = createNativeServices({ apiBaseUrl: 'http://localhost:4000' });
const storage = createAsyncStorage('fake-app-store');
const { createBilling } = createFakeAppStore(nativeServices.clock, {
  read: () => storage.getItem(SUBSCRIPTION_KEY),
  write: (json) => storage.setItem(SUBSCRIPTION_KEY, json),
  clear: () => storage.removeItem(SUBSCRIPTION_KEY),
});
const services = { ...nativeServices, createBilling };

function DebugMain(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugMain);
