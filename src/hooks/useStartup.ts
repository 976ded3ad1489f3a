import { useState } from 'react';

import type { Platform } from '../platform';
import { openServiceContext, type OpenResult } from '../services/context';

/**
 * Android can mount the app again in the same JavaScript runtime. Reusing the context keeps one set
 * of queues, so that the launch cleanup waits for a restore that is still running.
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
