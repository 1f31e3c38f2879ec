import { type Projection, projectTeam } from '@/projection';
import { useTeam } from './useTeam';

export const useProjection = (): Projection => projectTeam(useTeam());
