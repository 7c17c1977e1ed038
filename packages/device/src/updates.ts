/** What only a browser can do with the app's own files. A phone gets them from its store. */
export interface Updates {
  /** Looks for a newer app on the server, and becomes it as soon as nothing that was typed would be lost. */
  check(): void;
  updatesItself: boolean;
  /** Whether the app will open without a connection. */
  opensOffline(): Promise<boolean>;
  /** Loads the page from the network, so that a proxy in front of the server can show its sign-in. */
  visitProxy(): void;
}

export const updates: Updates = {
  check() {},
  updatesItself: false,
  opensOffline: async () => true,
  visitProxy() {},
};
