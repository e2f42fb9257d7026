export function useDayScore(_date: string): number {
  return 0;
}
