import { openDatabase } from "./operator/open-database.ts";
import { serve } from "./operator/serve.ts";
import { readSettings } from "./operator/settings.ts";

// Development only: a phone on the home network reaches this server over plain HTTP.
const settings = {
  ...readSettings({ HOST: "0.0.0.0", DATA_DIR: "../../data", ...process.env }),
  allowsPlainHttp: true,
};
console.log(`The API is at ${await serve(settings, await openDatabase(settings, true))}, unencrypted`);
