export function CopyDaySheet(_props: { date: string; onClose: () => void }): null {
  return null;
}
