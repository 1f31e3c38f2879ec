// The made-up team and course of the practice race.
import type { Role } from '@/domain/entities';

export const sampleNames = {
  team: 'Moonlight Milers',
  race: 'Summit to Sea Relay',
  finish: 'Gull Harbour Pier',
};

/** In running order: the first six ride in van 1. */
export const sampleRunners: { name: string; role: Role; effortKm: number; effortSec: number }[] = [
  { name: 'Priya Nair', role: 'vanLead', effortKm: 10, effortSec: 2820 },
  { name: 'Tomás Vega', role: 'runner', effortKm: 5, effortSec: 1390 },
  { name: 'Hana Sato', role: 'runner', effortKm: 21.1, effortSec: 6720 },
  { name: 'Owen Blake', role: 'runner', effortKm: 10, effortSec: 3240 },
  { name: 'Jo Lindqvist', role: 'captain', effortKm: 10, effortSec: 3000 },
  { name: 'Marcus Bell', role: 'runner', effortKm: 8, effortSec: 2150 },
  { name: 'Amara Obi', role: 'vanLead', effortKm: 10, effortSec: 2910 },
  { name: 'Felix Braun', role: 'runner', effortKm: 5, effortSec: 1620 },
  { name: 'Noor Haddad', role: 'runner', effortKm: 15, effortSec: 4680 },
  { name: 'Cal Murphy', role: 'runner', effortKm: 10, effortSec: 2580 },
  { name: 'Inès Moreau', role: 'runner', effortKm: 10, effortSec: 3390 },
  { name: 'Wes Tanaka', role: 'runner', effortKm: 5, effortSec: 1455 },
];

export const sampleLegs: [start: string, km: number, gainM: number, lossM: number, driveMin: number][] = [
  ['Summit Lodge', 8.7, 15, 410, 15],
  ['Marmot Bend', 9.2, 30, 320, 15],
  ['Larch Campground', 6.4, 25, 190, 10],
  ['Tin Cup Bridge', 11.3, 45, 160, 10],
  ['Alder Creek School', 8, 0, 0, 15],
  ['Orchard Grange', 10.9, 70, 150, 20],
  ['Millbrook Fairground', 8.4, 60, 85, 15],
  ['Quarry Road', 9.6, 40, 105, 15],
  ['Foxglove Farm', 8.6, 20, 75, 15],
  ['Old Depot', 8.1, 15, 45, 20],
  ['Heron Park', 6.3, 10, 30, 15],
  ['Canal Street', 10.2, 35, 60, 25],
  ['Iron Bridge', 8.3, 45, 40, 20],
  ['Ferry Landing', 12.6, 55, 50, 20],
  ['Willow Flats', 9.7, 65, 60, 15],
  ['Two Barns', 6.5, 30, 35, 10],
  ['Kiln Corner', 12.4, 25, 30, 20],
  ['St Brigid’s Church', 8.5, 105, 35, 15],
  ['County Showground', 9.5, 140, 95, 15],
  ['Owl Hollow', 9.2, 280, 100, 20],
  ['Lantern Pass', 8.1, 10, 230, 20],
  ['Gravel Pit', 10.8, 135, 190, 20],
  ['Sawyer’s Mill', 6.6, 45, 80, 15],
  ['Fern Valley Store', 7.8, 30, 30, 15],
  ['Misty Meadow', 6.1, 35, 20, 15],
  ['Elk Crossing', 9.1, 100, 115, 15],
  ['Beaver Pond', 10.2, 75, 85, 20],
  ['Hatchery Gate', 6.2, 70, 25, 10],
  ['Spruce Hall', 9.6, 185, 155, 20],
  ['Signal Ridge', 8.6, 70, 225, 20],
  ['Dairy Lane', 6.4, 45, 90, 15],
  ['Tidewater School', 6.7, 60, 75, 15],
  ['Oyster Slough', 12.4, 75, 75, 20],
  ['Fort Meadow', 6.6, 50, 45, 15],
  ['Cranberry Bog', 11.4, 90, 55, 25],
  ['Lighthouse Road', 8.1, 125, 165, 25],
];

/** The legs that are already run when the practice race opens. */
export const sampleSplitsSec = [2338, 2706, 1861];
