import '@expo/metro-runtime';

import { systemTimeSource } from '@harupum/domain/time';
import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/AppRoot';

import { createBrowserDeviceServices } from './device/createBrowserDeviceServices';

// Browser tests share one bundle, and each stores the address of its own server.
const apiUrl = localStorage.getItem('previewApiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');

const deviceServices = createBrowserDeviceServices(apiUrl);

registerRootComponent(createAppRoot({ apiUrl, deviceServices, timeSource: systemTimeSource }));
