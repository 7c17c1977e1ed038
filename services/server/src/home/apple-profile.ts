import type { X509Certificate } from "node:crypto";

export function nameOf(root: X509Certificate): string {
  return root.subject.replace("CN=", "");
}

/** The root as a configuration profile, since iOS may save a plain certificate as a web page. */
export function appleProfile(root: X509Certificate): string {
  // The same root always has the same ids, so installing it again replaces it.
  const digits = root.fingerprint256.replaceAll(":", "");
  const payload = (type: string, id: string): string => `
<key>PayloadType</key><string>${type}</string>
<key>PayloadVersion</key><integer>1</integer>
<key>PayloadDisplayName</key><string>${nameOf(root)}</string>
<key>PayloadIdentifier</key><string>pocket-money.${id}</string>
<key>PayloadUUID</key><string>${id.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-")}</string>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0"><dict>${payload("Configuration", digits.slice(0, 32))}
<key>PayloadContent</key><array><dict>${payload("com.apple.security.root", digits.slice(32))}
<key>PayloadCertificateFileName</key><string>pocket-money.crt</string>
<key>PayloadContent</key><data>${root.raw.toString("base64")}</data>
</dict></array>
</dict></plist>
`;
}
