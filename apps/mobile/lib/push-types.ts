export interface PushTarget {
  targetRoute: string;
  /** Whose profile it opens under. */
  personId: string | null;
}

export interface PushMessage extends PushTarget {
  /** True when the user tapped it, and false when it only arrived. */
  opened: boolean;
}

export interface Reminder extends PushTarget {
  /** By this device's clock. */
  at: Date;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Null when the user does not allow notifications. */
  register(): Promise<string | null>;
  /** Gives the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Makes these the only reminders that wait for a person. */
  mirror(personId: string, reminders: Reminder[]): Promise<void>;
  /** Drops the reminders of everybody else. */
  keepOnly(personIds: string[]): Promise<void>;
}

/** There is no push vendor, so the token names nothing. */
export const LOCAL_TOKEN = 'local';
