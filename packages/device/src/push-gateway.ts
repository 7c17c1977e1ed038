import type { News } from "@pocket/rules";

import type { Notifier } from "./notifier.ts";

export interface PushGateway {
  /** Asks for permission, and gives the endpoint to store on the member; nothing when permission is denied. */
  register(): Promise<string | undefined>;
  onMessage(handler: (news: News[]) => void): () => void;
  showLocal(title: string, body: string): Promise<void>;
}

/** Uses no push vendor: registrations stay in memory, and messages arrive when `fire` is called. */
export class LocalPushGateway implements PushGateway {
  readonly registrations: string[] = [];
  private readonly handlers = new Set<(news: News[]) => void>();
  private readonly notifier: Notifier;

  constructor(notifier: Notifier) {
    this.notifier = notifier;
  }

  async register(): Promise<string | undefined> {
    if (!(await this.notifier.askPermission())) return undefined;
    const endpoint = `local:${this.registrations.length + 1}`;
    this.registrations.push(endpoint);
    return endpoint;
  }

  onMessage(handler: (news: News[]) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  showLocal(title: string, body: string): Promise<void> {
    return this.notifier.show(title, body);
  }

  fire(news: News[]): void {
    for (const handler of this.handlers) handler(news);
  }
}
