import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Database } from './database';
import type { DatePickerProps } from './datePicker';
import type { Device } from './device';
import type { DocumentExchange, FileSystem, ZipArchiver } from './files';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photos';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform {
  /** Opens or creates the database file without running any statement. */
  openDatabase(): Database;
  device: Device;
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
  documents: DocumentExchange;
  photoPicker: PhotoPicker;
  notifications: Notifications;
  billing: Billing;
  DatePicker: ComponentType<DatePickerProps>;
}
