import { once } from "node:events";
import { createServer, request as forward } from "node:http";

/** A reverse proxy in front of the server. While `intercept` answers a request itself, that is not passed on. */
export async function proxyFor({ server, cleanUp }) {
  const proxy = { url: "", intercept: undefined, path: (url) => url };
  const listener = createServer((request, response) => {
    if (proxy.intercept?.(request, response)) return;
    const { method, headers, url } = request;
    const onward = forward(server.url + proxy.path(url), { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward).on("error", () => response.destroy());
    response.on("close", () => onward.destroy());
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  cleanUp(() => listener.close().closeAllConnections());
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${listener.address().port}`,
    hangUp: () => listener.closeAllConnections(),
  });
}

export async function spend(device, amount, more = {}) {
  await device.press("Add spending");
  await device.type({ Amount: amount, ...more });
  await device.page.keyboard.press("Enter");
  await device.page.getByLabel("Amount", { exact: true }).waitFor({ state: "hidden" });
}

export function isInstalled({ page }) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
