export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  /** `path` is a temporary JPEG file, upright and without metadata. */
  | { status: 'picked'; path: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  /** Scales the photo down so that neither side exceeds `maxDimension` pixels. */
  pickPhoto(source: PhotoSource, maxDimension: number): Promise<PhotoPickResult>;
}
