export function ApplyTemplateSheet(_props: { date: string; onClose: () => void }): null {
  return null;
}
