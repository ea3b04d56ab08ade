/** How notices reach a phone while the app is closed. Dockward ships none; an owner may hand one in. */
export interface PushChannel {
  requestPermission(): Promise<'granted' | 'denied'>;
  getToken(): Promise<string>;
  send(token: string, title: string, body: string): Promise<void>;
}
