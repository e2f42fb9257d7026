export function SaveTemplateSheet(_props: { date: string; onClose: () => void }): null {
  return null;
}
