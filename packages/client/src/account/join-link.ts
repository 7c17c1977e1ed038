/** A join code or an invitation, and the server that knows it. */
export interface JoinLink {
  code: string;
  serverUrl: string;
}

// The code is in the fragment, which browsers send to no server and no log.
const IN_A_BROWSER = /(?<serverUrl>https?:\/\/\S+?)\/app\/join\/?(?:\?[^#\s]*)?#(?<code>[\w-]+)/i;
const IN_THE_APP = /pocketmoney:\/\/app\/join#(?<code>[\w-]+)@(?<serverUrl>https?:\/\/\S+)/i;

export function browserLink({ code, serverUrl }: JoinLink): string {
  return `${serverUrl}/app/join#${code}`;
}

export function appLink({ code, serverUrl }: JoinLink): string {
  return `pocketmoney://app/join#${code}@${serverUrl}`;
}

/** Finds either kind of link, also inside a pasted message. */
export function readJoinLink(text: string): JoinLink | undefined {
  const { code, serverUrl } = (IN_THE_APP.exec(text) ?? IN_A_BROWSER.exec(text))?.groups ?? {};
  return code && serverUrl ? { code, serverUrl } : undefined;
}
