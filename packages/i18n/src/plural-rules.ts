// Browsers and Node have Intl.PluralRules. Phones get plural-rules.native.ts.
export {};
