import { BlockList, isIP } from "node:net";
import { hostname, networkInterfaces } from "node:os";

import { isLoopback } from "../http/loopback.ts";

/** All that a home's authority can vouch for. The networks are in the order in which homes tend to use them. */
export const HOME_DOMAINS = ["local", "localhost"];
export const HOME_NETWORKS = [
  "192.168.0.0/16",
  "10.0.0.0/8",
  "172.16.0.0/12",
  "fc00::/7",
  "127.0.0.0/8",
  "::1/128",
];

const familyOf = (address: string): "ipv4" | "ipv6" => (isIP(address) === 6 ? "ipv6" : "ipv4");

const networks = HOME_NETWORKS.map((range) => {
  const [start = "", bits] = range.split("/");
  const network = new BlockList();
  network.addSubnet(start, Number(bits), familyOf(start));
  return network;
});

export interface Machine {
  hostname: string;
  addresses: string[];
}

export interface HomeNames {
  /** Everything that the certificate names. */
  all: string[];
  /** What to give to other devices: the name that the system announces, which outlasts an address, then an address. */
  offered: string[];
}

export function thisMachine(): Machine {
  const addresses = Object.values(networkInterfaces()).flatMap((each = []) =>
    each.map(({ address }) => address),
  );
  return { hostname: hostname(), addresses };
}

/** A single name that the authority cannot vouch for would spoil the whole certificate, so those are left out. */
export function homeNames(machine: Machine, host: string): HomeNames {
  const isEverywhere = host === "0.0.0.0" || host === "::";
  const known = [...new Set([...machine.addresses, host])].filter((address) => isIP(address)).sort();
  const addresses = networks.flatMap((network) =>
    known.filter((each) => network.check(each, familyOf(each))),
  );
  const label = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?(?=\.|$)/.exec(machine.hostname.toLowerCase())?.[0];
  const announced = label && label !== "localhost" ? [`${label}.local`] : [];

  const [address = "localhost"] = addresses.filter((each) =>
    isEverywhere ? host === "::" || isIP(each) === 4 : each === host,
  );
  return {
    all: [...announced, "localhost", ...addresses],
    offered: isLoopback(address) ? [address] : [...announced, address],
  };
}
