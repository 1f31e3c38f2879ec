import { readGpx } from '@/domain/course/gpx/readGpx';
import { openDiskFile, toErrorResult } from './diskFile';
import type { Inspector } from './inspector';

export const inspect: Inspector = async (path) => {
  const route = await readGpx(openDiskFile(path));
  if ('cause' in route) return [toErrorResult(route)];
  const { distanceKm, hills } = route;
  return [{ distanceKm, gainM: hills?.gainM ?? null, lossM: hills?.lossM ?? null }];
};
