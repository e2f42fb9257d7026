import { useIsFocused } from '@react-navigation/native';
import { readStreak } from '@/database/streak';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** Undefined until the first read ends. No write waits for it. */
export function useStreak(): number | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['streak', today],
    tables: ['blocks', 'moods'],
    read: (database) => readStreak(database, today),
    enabled: useIsFocused(),
  }).data;
}
