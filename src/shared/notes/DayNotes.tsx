export function DayNotes(_props: { date: string }): null {
  return null;
}
