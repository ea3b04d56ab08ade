/** The operating system's own notification schedule. */
export type Notifications = object;
