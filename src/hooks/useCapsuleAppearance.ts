import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import type { PhotoSource } from '../platform/photos';
import { pickPhoto } from '../services/photos';
import { loadSettings } from '../services/queries/settings';
import { useServices, useSheets } from './appContext';
import { useRunAction } from './useAction';
import type { CapsuleControl } from './useCapsuleForm';
import { useQuery } from './useQuery';
import { useUnlockGate } from './useUnlockGate';

export interface PhotoField {
  photoUri: string | null;
  /** Why the last attempt gave no photo. */
  notice: string | null;
  choosePhoto(source: PhotoSource): void;
  removePhoto(): void;
  /** Resolves when no picked photo is being resized any more. */
  waitUntilIdle(): Promise<unknown>;
}

export interface ColorField {
  color: string;
  isUnlocked: boolean;
  setColor(color: string): void;
  chooseCustomColor(): void;
}

const SOURCE_NAMES: Record<PhotoSource, string> = { camera: 'camera', library: 'photo library' };

export function usePhotoField(control: CapsuleControl, storedPhotoUri: string | null): PhotoField {
  const services = useServices();
  const runAction = useRunAction();
  const { value, onChange } = useController({ control, name: 'photo' }).field;
  const [notice, setNotice] = useState<string | null>(null);

  const pendingPick = useRef<Promise<unknown>>(Promise.resolve());

  async function choosePhoto(source: PhotoSource): Promise<void> {
    setNotice(null);
    const result = await pickPhoto(services, source);
    if (result.status === 'picked') onChange({ kind: 'new', path: result.path });
    if (result.status === 'unavailable') setNotice(`The ${SOURCE_NAMES[source]} is not available.`);
    if (result.status === 'denied') {
      setNotice(
        `Tazzina has no access to your ${SOURCE_NAMES[source]}. You can allow it in your phone’s settings, or save with just a color.`,
      );
    }
  }

  function getPhotoUri(): string | null {
    if (value.kind === 'new') return services.platform.fileSystem.getUri(value.path);
    return value.kind === 'unchanged' ? storedPhotoUri : null;
  }

  return {
    photoUri: getPhotoUri(),
    notice,
    choosePhoto(source) {
      pendingPick.current = runAction(() => choosePhoto(source), 'The photo could not be added');
    },
    waitUntilIdle: () => pendingPick.current,
    removePhoto: () => onChange({ kind: 'none' }),
  };
}

export function useColorField(control: CapsuleControl): ColorField {
  const services = useServices();
  const { openSheet } = useSheets();
  const { openUnlockScreen } = useUnlockGate();
  const { unlocked } = useQuery(loadSettings);
  const { value, onChange } = useController({ control, name: 'color' }).field;

  async function chooseCustomColor(): Promise<void> {
    if (!unlocked) await openUnlockScreen('color');
    if (!loadSettings(services).unlocked) return;
    const color = await openSheet('color', { color: value });
    if (color) onChange(color);
  }

  return {
    color: value,
    isUnlocked: unlocked,
    setColor: onChange,
    chooseCustomColor: () => void chooseCustomColor(),
  };
}
