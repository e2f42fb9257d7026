import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Starts on mount. Counts toward a deadline, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const [startedAt, setStartedAt] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startedAt) / millisecondsInSecond)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [startedAt, isRunning]);

  function restart(): void {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restart };
}
