import type { Choice, IconName } from '@/components/ui';
import type { Role, Van } from '@/domain/entities';
import type { Format } from '@/i18n/format';
import { vanTone } from '@/theme';

export const roleIcons: Record<Role, IconName> = {
  runner: 'run',
  vanLead: 'steering',
  captain: 'flag-variant',
};

export const vanChoices = (format: Format): Choice<Van>[] =>
  ([1, 2] as const).map((van) => ({
    value: van,
    label: format.van(van),
    tone: vanTone(van),
    icon: 'van-passenger',
  }));
