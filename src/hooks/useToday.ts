import { getGreeting, resolveLogDate } from '../domain/logDate';
import type { LocalDate } from '../domain/types';
import { getNow } from '../services/context';
import { loadToday, type TodayData } from '../services/queries/today';
import { useEnvironment, useSheets, useStores, useUiState } from './appContext';
import { useQuery } from './useQuery';

export interface Today extends TodayData {
  greeting: string;
  logDate: LocalDate;
  chooseLogDate(): void;
  resetLogDate(): void;
}

export function useToday(): Today {
  const { services, uiStore } = useStores();
  const { today } = useEnvironment();
  const { openSheet } = useSheets();
  const selection = useUiState((state) => state.logDateSelection);
  const logDate = resolveLogDate(selection, today);
  const data = useQuery(loadToday, logDate);

  async function chooseLogDate(): Promise<void> {
    const date = await openSheet('logDate', { date: logDate });
    if (date) uiStore.setState({ logDateSelection: { date, selectedOn: today } });
  }

  return {
    ...data,
    greeting: getGreeting(getNow(services)),
    logDate,
    chooseLogDate: () => void chooseLogDate(),
    resetLogDate: () => uiStore.setState({ logDateSelection: null }),
  };
}
