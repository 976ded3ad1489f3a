import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

export function resolveProjectPath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readProjectFile(...segments) {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}
