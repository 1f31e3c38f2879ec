// The made-up team and course of the practice race.
import type { Role } from '@/domain/entities';

export const sampleNames = {
  team: 'Moonlight Milers',
  race: 'Summit to Sea Relay',
  start: 'Summit Lodge',
};

/** In running order: the first six ride in van 1. Numbers from 555 0100 to 555 0199 are reserved for fiction. */
export const sampleRunners: {
  name: string;
  role: Role;
  effortKm: number;
  effortSec: number;
  phone?: string;
}[] = [
  { name: 'Priya Nair', role: 'vanLead', effortKm: 10, effortSec: 2820, phone: '503 555 0101' },
  { name: 'Tomás Vega', role: 'runner', effortKm: 5, effortSec: 1390 },
  { name: 'Hana Sato', role: 'runner', effortKm: 21.1, effortSec: 6720 },
  { name: 'Owen Blake', role: 'runner', effortKm: 10, effortSec: 3240, phone: '503 555 0104' },
  { name: 'Jo Lindqvist', role: 'captain', effortKm: 10, effortSec: 3000 },
  { name: 'Marcus Bell', role: 'runner', effortKm: 8, effortSec: 2150 },
  { name: 'Amara Obi', role: 'vanLead', effortKm: 10, effortSec: 2910, phone: '503 555 0107' },
  { name: 'Felix Braun', role: 'runner', effortKm: 5, effortSec: 1620 },
  { name: 'Noor Haddad', role: 'runner', effortKm: 15, effortSec: 4680 },
  { name: 'Cal Murphy', role: 'runner', effortKm: 10, effortSec: 2580 },
  { name: 'Inès Moreau', role: 'runner', effortKm: 10, effortSec: 3390 },
  { name: 'Wes Tanaka', role: 'runner', effortKm: 5, effortSec: 1455 },
];

export const sampleLegs: [end: string, km: number, gainM: number, lossM: number, driveMin: number][] = [
  ['Marmot Bend', 8.7, 15, 410, 15],
  ['Larch Campground', 9.2, 30, 320, 15],
  ['Tin Cup Bridge', 6.4, 25, 190, 10],
  ['Alder Creek School', 11.3, 45, 160, 10],
  ['Orchard Grange', 8, 0, 0, 15],
  ['Millbrook Fairground', 10.9, 70, 150, 20],
  ['Quarry Road', 8.4, 60, 85, 15],
  ['Foxglove Farm', 9.6, 40, 105, 15],
  ['Old Depot', 8.6, 20, 75, 15],
  ['Heron Park', 8.1, 15, 45, 20],
  ['Canal Street', 6.3, 10, 30, 15],
  ['Iron Bridge', 10.2, 35, 60, 25],
  ['Ferry Landing', 8.3, 45, 40, 20],
  ['Willow Flats', 12.6, 55, 50, 20],
  ['Two Barns', 9.7, 65, 60, 15],
  ['Kiln Corner', 6.5, 30, 35, 10],
  ['St Brigid’s Church', 12.4, 25, 30, 20],
  ['County Showground', 8.5, 105, 35, 15],
  ['Owl Hollow', 9.5, 140, 95, 15],
  ['Lantern Pass', 9.2, 280, 100, 20],
  ['Gravel Pit', 8.1, 10, 230, 20],
  ['Sawyer’s Mill', 10.8, 135, 190, 20],
  ['Fern Valley Store', 6.6, 45, 80, 15],
  ['Misty Meadow', 7.8, 30, 30, 15],
  ['Elk Crossing', 6.1, 35, 20, 15],
  ['Beaver Pond', 9.1, 100, 115, 15],
  ['Hatchery Gate', 10.2, 75, 85, 20],
  ['Spruce Hall', 6.2, 70, 25, 10],
  ['Signal Ridge', 9.6, 185, 155, 20],
  ['Dairy Lane', 8.6, 70, 225, 20],
  ['Tidewater School', 6.4, 45, 90, 15],
  ['Oyster Slough', 6.7, 60, 75, 15],
  ['Fort Meadow', 12.4, 75, 75, 20],
  ['Cranberry Bog', 6.6, 50, 45, 15],
  ['Lighthouse Road', 11.4, 90, 55, 25],
  ['Gull Harbour Pier', 8.1, 125, 165, 25],
];

/** How long the team takes over each leg but the last. */
export const sampleSplitsSec = [
  2338, 2706, 1861, 3791, 2354, 2953, 2535, 3144, 2626, 2093, 2013, 3218, 2374, 3824, 3167, 2061, 3982, 2453,
  2873, 3534, 2394, 2973, 2313, 2341, 1850, 2816, 3299, 2194, 3082, 2506, 1957, 2313, 4240, 1760, 4189,
];
