import { serveStored } from "./operator/serve.ts";
import { readSettings } from "./operator/settings.ts";

// Development only: a phone on the home network reaches this server over plain HTTP.
const settings = {
  ...readSettings(process.env, { HOST: "0.0.0.0", DATA_DIR: "../../data", BACKUP_DIR: "off" }),
  allowsPlainHttp: true,
};
console.log(`The API is at ${(await serveStored(settings)).origin}, unencrypted`);
