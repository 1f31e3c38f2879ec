import { limits } from '@shared/limits';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { i18n } from '.';

export const getErrorText = (errorCode: CloudErrorCode): string => i18n.t(`cloud.error.${errorCode}`, limits);
