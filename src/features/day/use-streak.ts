import { useIsFocused } from '@react-navigation/native';
import { listActiveDates } from '@/database/blocks';
import { calculateStreak } from '@/domain/streak';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** Undefined until the first read ends. No write waits for it. */
export function useStreak(): number | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['streak', today],
    tables: ['blocks', 'moods'],
    read: async (database) => calculateStreak(await listActiveDates(database, today), today),
    enabled: useIsFocused(),
  }).data;
}
