// An update: what another van lacks, as a link short enough for a text message or a QR code.
export { applyUpdate, type UpdateErrorCode, type UpdateResult } from './apply';
export { createUpdateLink } from './create';
export { hasUpdateLink } from './link';
export { listRaceDayChanges } from './selection';
