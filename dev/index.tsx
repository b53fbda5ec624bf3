import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '../src/AppRoot';
import { createDeviceServices } from '../src/services/deviceServices';
import { browserServices } from './browserServices';
import { DemoSeasonButton } from './DemoSeasonButton';

const services = { ...createDeviceServices(), ...(Platform.OS === 'web' && browserServices) };

function DevApp(): ReactNode {
    return <AppRoot services={services} footer={<DemoSeasonButton />} />;
}

registerRootComponent(DevApp);
