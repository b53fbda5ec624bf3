import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

function App(): ReactNode {
    return <AppRoot services={services} />;
}

registerRootComponent(App);
