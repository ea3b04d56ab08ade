/** Payload that a channel passes to the phone as the notification's `data`. */
export interface PushData {
  /** The sailing that a tap opens. */
  sailingId: string;
  /** Constant across retries of one notice; use it as the vendor's collapse or idempotency key. */
  noticeId: string;
}

/** Delivers notices to a phone while the app is closed. No implementation ships; an entry point may supply one. */
export interface PushChannel {
  requestPermission(): Promise<'granted' | 'denied'>;
  getToken(): Promise<string>;
  /** Resolves once the vendor has accepted the push. The server retries a rejected call. */
  send(token: string, title: string, body: string, data?: PushData): Promise<void>;
}
