import { z } from 'zod';
import { type Bounds, bounds, limits } from '@shared/limits';
import { isNullIsland, parsePoint } from '@/domain/course/coordinates';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';

const words = (most: number) => z.string().trim().max(most, i18n.t('course.form.errors.long', { most }));

const point = () =>
  z
    .string()
    .trim()
    .refine((text) => {
      const read = parsePoint(text);
      return read ? !isNullIsland(read) : text === '';
    }, i18n.t('course.form.errors.point'));

const within = ({ min, max }: Bounds, error: string) => z.number({ error }).min(min, error).max(max, error);

const between = (range: Bounds, write: (value: number) => string) =>
  within(range, i18n.t('course.form.errors.between', { least: write(range.min), most: write(range.max) }));

const closesAt = z.number().nullable();

export const createExchangeSchema = () =>
  z.object({ name: words(limits.placeChars), point: point(), closesAt });

const createRouteShape = (format: Format) => ({
  distanceKm: within(
    bounds.legKm,
    i18n.t('course.form.errors.distance', { most: format.distance(bounds.legKm.max) }),
  ),
  gainM: between(bounds.climbM, format.height).nullable(),
});

export const createLoopsSchema = (format: Format, minLegCount: number) =>
  z.object({
    loops: z.array(z.object({ name: words(limits.nameChars).min(1), ...createRouteShape(format) })),
    legCount: between({ min: minLegCount, max: limits.legs }, String).int(),
  });

export function createLegSchema(format: Format) {
  const driveError = i18n.t('course.form.errors.drive', { most: bounds.driveMin.max });
  return z.object({
    ...createRouteShape(format),
    // Handbooks print a loss with a minus.
    lossM: z.number().transform(Math.abs).pipe(between(bounds.climbM, format.height)).nullable(),
    startName: words(limits.placeChars),
    startPoint: point(),
    endName: words(limits.placeChars),
    endPoint: point(),
    driveMin: within(bounds.driveMin, driveError).int(driveError),
    closesAt,
    name: words(limits.nameChars),
    note: words(limits.noteChars),
    typedTempC: between(bounds.tempC, format.temperature).nullable(),
  });
}

export type LegFields = z.infer<ReturnType<typeof createLegSchema>>;

export const temperaturesSchema = (format: Format) =>
  z
    .object({
      lowC: between(bounds.tempC, format.temperature),
      highC: between(bounds.tempC, format.temperature),
    })
    .refine(({ lowC, highC }) => highC >= lowC, {
      path: ['highC'],
      error: i18n.t('course.temperatures.order'),
    });
