import type { ReactElement } from 'react';

export function BottleneckAnalysis(_props: { goalId: string }): ReactElement | null {
  return null;
}
