export interface PushMessage {
  id: number;
  kind: 'detail' | 'reply';
  reportId: string;
  author: { displayName: string };
  text: string;
}

/** The app's half of push. The server's half is `send`. */
export interface PushService {
  /** Starts delivery for the signed-in user. Returns the function that stops it. */
  register: () => () => void;
  /** Sets the listener, which gets each message once. */
  onReceive: (listener: (message: PushMessage) => Promise<void>) => void;
  /** Delivers the pending messages now. The background task calls it. */
  fetchPending: () => Promise<void>;
}
