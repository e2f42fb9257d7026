export type WidgetPublisher = {
  /** Stores the serialised widget payload where the widgets read it, and redraws them. */
  publish(payloadJson: string): Promise<void>;
};
