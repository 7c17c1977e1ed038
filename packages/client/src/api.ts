import {
  type CommandName,
  type Day,
  type ErrorReply,
  IDEMPOTENCY_HEADER,
  MADE_ON_HEADER,
  requestFor,
} from "@pocket/rules";
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from "axios";

import { type Failure, failure } from "./outcome.ts";

export const REQUEST_TIMEOUT_MS = 15_000;

/** The status is 0 when no reply came, or one that is not our server's. */
export type Answer<T> = { ok: true; value: T } | (Failure & { status: number });

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter;
}

const NO_ANSWER = { ...failure({ code: "offline" }), status: 0 };

function holds(data: unknown, field: PropertyKey): boolean {
  return typeof data === "object" && data !== null && field in data;
}

export class Api {
  private readonly http: AxiosInstance;

  constructor({ serverUrl, token, adapter }: ApiOptions) {
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
      adapter,
    });
  }

  /** `proof` is a field of the expected reply: a hotel's login page also answers 200. */
  async request<T>(proof: keyof T, config: AxiosRequestConfig): Promise<Answer<T>> {
    const response = await this.http.request<unknown>(config).catch(() => undefined);
    if (!response) return NO_ANSWER;
    const { status, data } = response;
    if (status < 300) return holds(data, proof) ? { ok: true, value: data as T } : NO_ANSWER;
    if (!holds(data, "code") || !holds(data, "message")) return NO_ANSWER;
    const { code, field, details } = data as ErrorReply;
    return { ...failure({ code, field, details }), status };
  }

  /** For a call whose success carries no data. */
  perform(config: AxiosRequestConfig): Promise<Answer<{ ok: true }>> {
    return this.request<{ ok: true }>("ok", config);
  }

  sendCommand(command: {
    id: string;
    name: CommandName;
    input: object;
    madeOn: Day;
  }): Promise<Answer<{ ok: true }>> {
    const { method, url, body } = requestFor(command.name, command.input);
    const headers = { [IDEMPOTENCY_HEADER]: command.id, [MADE_ON_HEADER]: command.madeOn };
    return this.perform({ method, url, data: body, headers });
  }
}
