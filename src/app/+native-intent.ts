import { resolveSystemPath } from '@/services/device/systemPath';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveSystemPath(path);
}
