import {
  type BatchReply,
  type CommandName,
  CURRENCY_HEADER,
  dayOfLocalDate,
  DEVICE_DATE_HEADER,
  type ErrorReply,
  IDEMPOTENCY_HEADER,
  MADE_ON_HEADER,
  PROTOCOL,
  PROTOCOL_HEADER,
  requestFor,
  type SentCommand,
} from "@pocket/rules";
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from "axios";

import { type Failure, failure } from "./outcome.ts";

export const REQUEST_TIMEOUT_MS = 15_000;

/** The status is 0 when no reply came, or one that is not our server's. */
export type Answer<T> = { ok: true; value: T } | (Failure & { status: number });

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  /** The device's clock, in milliseconds. */
  now?: () => number;
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter;
}

const NO_ANSWER = { ...failure({ code: "offline" }), status: 0 };

function holds(data: unknown, field: PropertyKey): boolean {
  return typeof data === "object" && data !== null && field in data;
}

export function refusedWith(status: number, reply: Omit<ErrorReply, "message">): Answer<never> {
  const { code, field, details, alreadySo } = reply;
  return { ...failure({ code, field, details, ...(alreadySo && { alreadySo }) }), status };
}

export class Api {
  private readonly http: AxiosInstance;
  private readonly now: () => number;

  constructor({ serverUrl, token, adapter, now = Date.now }: ApiOptions) {
    this.now = now;
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { [PROTOCOL_HEADER]: PROTOCOL, ...(token && { Authorization: `Bearer ${token}` }) },
      validateStatus: null,
      adapter,
    });
  }

  /** A reply counts only if it has `expectedField`: a hotel's login page also answers 200. */
  async request<T>(expectedField: keyof T, config: AxiosRequestConfig): Promise<Answer<T>> {
    const headers = { [DEVICE_DATE_HEADER]: dayOfLocalDate(new Date(this.now())), ...config.headers };
    const response = await this.http.request<unknown>({ ...config, headers }).catch(() => undefined);
    if (!response) return NO_ANSWER;
    const { status, data } = response;
    if (status < 300) return holds(data, expectedField) ? { ok: true, value: data as T } : NO_ANSWER;
    return holds(data, "code") && holds(data, "message")
      ? refusedWith(status, data as ErrorReply)
      : NO_ANSWER;
  }

  /** For a call whose success carries no data. */
  perform(config: AxiosRequestConfig): Promise<Answer<{ ok: true }>> {
    return this.request<{ ok: true }>("ok", config);
  }

  sendCommand({ name, input, key, madeOn, currency }: SentCommand): Promise<Answer<{ ok: true }>> {
    const { method, url, body } = requestFor(name as CommandName, input);
    const headers = { [IDEMPOTENCY_HEADER]: key, [MADE_ON_HEADER]: madeOn, [CURRENCY_HEADER]: currency };
    return this.perform({ method, url, data: body, headers });
  }

  sendCommands(commands: SentCommand[]): Promise<Answer<BatchReply>> {
    return this.request<BatchReply>("answers", { method: "POST", url: "/commands", data: { commands } });
  }

  /** A parent's word that a doubted date is right: a catch-up that states no date of its own. */
  confirmDate(): Promise<Answer<{ ok: true }>> {
    const { method, url, body } = requestFor("runAllowances", {});
    return this.perform({ method, url, data: body, headers: { [DEVICE_DATE_HEADER]: false } });
  }
}
