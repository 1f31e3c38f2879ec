import { limits } from '@shared/limits';
import type { Fault } from '@/sync/cloud/server';
import { i18n } from '.';

export const faultText = (fault: Fault): string => i18n.t(`cloud.fault.${fault}`, limits);
