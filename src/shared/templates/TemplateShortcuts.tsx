export function TemplateShortcuts(_props: { date: string }): null {
  return null;
}
