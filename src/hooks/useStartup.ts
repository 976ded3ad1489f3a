import { useState } from 'react';

import type { Platform } from '../platform';
import { openServiceContext, type OpenResult } from '../services/context';

/**
 * The driver refuses to open a database twice, and Android can mount the app again in the same
 * JavaScript runtime, so an open context is kept for as long as its platform.
 */
const openResults = new WeakMap<Platform, OpenResult>();

function openOnce(platform: Platform): OpenResult {
  const result = openResults.get(platform) ?? openServiceContext(platform);
  if (result.status === 'ready') openResults.set(platform, result);
  return result;
}

export function useStartup(platform: Platform): { result: OpenResult; retry: () => void } {
  const [result, setResult] = useState(() => openOnce(platform));
  return { result, retry: () => setResult(openOnce(platform)) };
}
