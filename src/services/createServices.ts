import type { AppServices } from '../types/appServices';
import { createDeviceBridge } from './createDeviceBridge';
import { createFileExchange } from './createFileExchange';
import { createKeyValueStore } from './createKeyValueStore';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createProductSource } from './productSource/createProductSource';

export function createServices(): AppServices {
  return {
    keyValueStore: createKeyValueStore(),
    productSource: createProductSource(),
    notificationScheduler: createNotificationScheduler(),
    fileExchange: createFileExchange(),
    device: createDeviceBridge(),
  };
}
