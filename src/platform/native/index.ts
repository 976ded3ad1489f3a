import { storeBilling } from '../../../modules/store-billing';
import type { Platform } from '..';
import { createBilling } from './billing';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { documents } from './documents';
import { fileSystem } from './fileSystem';
import { registerNotificationPressHandlers } from './notificationPresses';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { zipArchiver } from './zipArchiver';

/** Registers Notifee's event handlers, so the entry point calls it once, at module scope. */
export function createNativePlatform(): Platform {
  return {
    openDatabase,
    device,
    fileSystem,
    zipArchiver,
    documents,
    photoPicker,
    notifications: createNotifications(registerNotificationPressHandlers()),
    billing: createBilling(storeBilling),
    DatePicker,
  };
}
