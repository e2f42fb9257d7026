/** `tick`: a minute boundary. `resync`: the app came to the foreground, or the system time or time zone changed. */
export type ClockEvent = 'tick' | 'resync';

export type Clock = {
  getNow(): Date;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: ClockEvent) => void): () => void;
};
