// Hermes has no Intl.PluralRules, and no Intl.Locale, which other polyfills need.
import "intl-pluralrules";
