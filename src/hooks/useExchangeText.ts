import { exchangeText } from '@/i18n/exchange';
import { useTeam } from './useTeam';

export const useExchangeText = (exchangeNumber: number) => exchangeText(useTeam(), exchangeNumber);
