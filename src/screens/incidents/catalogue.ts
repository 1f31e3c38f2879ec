// Everything that can be put right, by route, in the order in which it is offered.
import type { IconName } from '@/components/ui';
import type { Capability } from '@/domain/roles';

export const groupTones = { runners: 'warning', course: 'accent', times: 'info' } as const;

export const catalogue = {
  RunnerOut: { group: 'runners', icon: 'bandage', needs: 'editRoster' },
  LegPace: { group: 'runners', icon: 'walk', needs: 'editOwn' },
  SwapLegs: { group: 'runners', icon: 'swap-horizontal', needs: 'editRoster' },
  OutOfForm: { group: 'runners', icon: 'sign-direction-remove', needs: 'editOwn' },
  Hold: { group: 'course', icon: 'pause-circle-outline', needs: 'correctTimes' },
  SkipLeg: { group: 'course', icon: 'debug-step-over', needs: 'editCourse' },
  FixTime: { group: 'times', icon: 'clock-edit-outline', needs: 'correctTimes' },
  LateStart: { group: 'times', icon: 'clock-start', needs: 'correctTimes' },
} as const satisfies Record<string, { group: keyof typeof groupTones; icon: IconName; needs: Capability }>;

export type Incident = keyof typeof catalogue;
