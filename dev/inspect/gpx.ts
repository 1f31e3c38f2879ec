import { readGpx } from '@/domain/course/gpx/readGpx';
import { diskFile, refused } from './diskFile';
import type { Inspector } from './inspector';

export const inspect: Inspector = async (path) => {
  const gpx = await readGpx(diskFile(path));
  if ('cause' in gpx) return refused(gpx);
  const { distanceKm, hills } = gpx.whole;
  return [{ distanceKm, gainM: hills?.gainM ?? null, lossM: hills?.lossM ?? null }];
};
