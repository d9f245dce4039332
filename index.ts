import '@expo/metro-runtime';

import { systemTimeSource } from '@harupum/domain/time';
import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/AppRoot';
import { createNativeDeviceServices } from '@/services/device/createNativeDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const deviceServices = createNativeDeviceServices(apiUrl);

registerRootComponent(createAppRoot({ apiUrl, deviceServices, timeSource: systemTimeSource }));
