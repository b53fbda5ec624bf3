import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deviceFilePickerService } from './filePickerService';
import { devicePrintService } from './printService';
import { deviceShareService } from './shareService';
import type { Services } from './types';

export function createDeviceServices(): Services {
    return {
        storage: AsyncStorage,
        share: deviceShareService,
        print: devicePrintService,
        filePicker: deviceFilePickerService,
        clock: { getNow: () => new Date() },
        ids: { createId: randomUUID },
    };
}
