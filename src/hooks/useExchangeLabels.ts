import { getExchangeLabels } from '@/i18n/exchange';
import { useTeam } from './useTeam';

export const useExchangeLabels = (exchangeNumber: number) => getExchangeLabels(useTeam(), exchangeNumber);
