// Asks the server in this container, whichever of the two it speaks. Its certificate is for another name than loopback's.
import { once } from "node:events";
import http from "node:http";
import https from "node:https";

const request = {
  host: "127.0.0.1",
  port: process.env.PORT || 4280,
  path: "/health",
  rejectUnauthorized: false,
};
const [{ statusCode }] = await Promise.any([http, https].map(({ get }) => once(get(request), "response")));
process.exit(statusCode === 200 ? 0 : 1);
