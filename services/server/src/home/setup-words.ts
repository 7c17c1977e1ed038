import type { Locale } from "@pocket/rules";

export const DEVICES = ["ios", "android", "mac", "windows", "linux"] as const;
export type Device = (typeof DEVICES)[number];

export interface SetupWords {
  title: string;
  intro: string;
  trust: string;
  device: string;
  download: string;
  /** `{name}` stands for the root's name. */
  devices: Record<Device, { name: string; steps: string[]; homeScreen: string }>;
  safe: string;
  safeBecause: string;
  fingerprint: string;
  check: string;
  installed: string;
  checking: string;
  works: string;
  fails: string;
  unreachable: string;
  open: string;
  afterCheck: string;
  openApp: string;
  byAddress: string;
  away: string;
}

const en: SetupWords = {
  title: "Set up this device",
  intro: "Pocket Money runs on a computer in your home. Tell this device once to trust it.",
  trust: "Trust your server",
  device: "This device",
  download: "Download the certificate",
  devices: {
    ios: {
      name: "iPhone or iPad",
      steps: [
        "In Safari, tap the button below, then Allow.",
        "Open Settings, tap Profile Downloaded, then Install.",
        "Go to Settings › General › About › Certificate Trust Settings, and switch on “{name}”.",
      ],
      homeScreen: "In the app, tap Share, then Add to Home Screen. Open it from there before you sign in.",
    },
    android: {
      name: "Android",
      steps: [
        "Tap the button below. Close any message that the file cannot be installed.",
        "Open Settings, search for “CA certificate” and tap it.",
        "Tap Install anyway, and choose pocket-money.crt from your downloads.",
      ],
      homeScreen: "In the app, open Chrome’s menu (⋮) and tap Add to Home screen.",
    },
    mac: {
      name: "Mac",
      steps: [
        "Download the certificate and open it. Add it to the login keychain.",
        "In Keychain Access, double-click “{name}”.",
        "Under Trust, choose Always Trust, and close the window.",
      ],
      homeScreen: "In the app, choose File › Add to Dock in Safari, or Install in Chrome’s address bar.",
    },
    windows: {
      name: "Windows",
      steps: [
        "Download the certificate, open it and choose Install Certificate.",
        "Choose Current User, then “Place all certificates in the following store”.",
        "Pick Trusted Root Certification Authorities, finish, and answer Yes.",
      ],
      homeScreen: "In the app, choose Install in the address bar, or add a bookmark.",
    },
    linux: {
      name: "Linux, Chromebook or Firefox",
      steps: [
        "Download the certificate.",
        "Open the browser’s settings, search for “certificates” and open the list of them.",
        "Import pocket-money.crt as an authority, and trust it to identify websites.",
      ],
      homeScreen: "In the app, choose Install in the address bar, or add a bookmark.",
    },
  },
  safe: "Is this safe?",
  safeBecause:
    "Your server can vouch only for addresses in a home network, never for a site on the internet. To be sure that the certificate is your own, compare its SHA-256 fingerprint in this device’s settings with the one that the server printed.",
  fingerprint: "Fingerprint of “{name}”",
  check: "Check that it worked",
  installed: "I have installed it",
  checking: "Checking…",
  works: "It worked. This device trusts your server.",
  fails:
    "This device does not trust your server yet. Go through the steps once more, especially the last one. If that does not help, restart the browser.",
  unreachable: "The server does not answer. Is it on, and is this device on your home Wi-Fi?",
  open: "Open the app",
  afterCheck: "The button appears here once the check has passed.",
  openApp: "Open Pocket Money",
  byAddress:
    "This device finds the server by its number. Give the server a fixed address in your router, so that the number stays the same.",
  away: "Away from home the app works offline, and catches up when you are back.",
};

const de: SetupWords = {
  title: "Dieses Gerät einrichten",
  intro:
    "Pocket Money läuft auf einem Computer bei euch zu Hause. Sag diesem Gerät einmal, dass es ihm vertrauen darf.",
  trust: "Deinem Server vertrauen",
  device: "Dieses Gerät",
  download: "Zertifikat laden",
  devices: {
    ios: {
      name: "iPhone oder iPad",
      steps: [
        "Tippe in Safari auf den Knopf unten und dann auf „Erlauben“.",
        "Öffne die Einstellungen, tippe auf „Profil geladen“ und dann auf „Installieren“.",
        "Gehe zu Einstellungen › Allgemein › Info › Zertifikatsvertrauenseinstellungen und schalte „{name}“ ein.",
      ],
      homeScreen:
        "Tippe in der App auf „Teilen“ und dann auf „Zum Home-Bildschirm“. Öffne sie dort, bevor du dich anmeldest.",
    },
    android: {
      name: "Android",
      steps: [
        "Tippe auf den Knopf unten. Falls es heißt, die Datei lasse sich nicht installieren, schließe die Meldung.",
        "Öffne die Einstellungen, suche nach „CA-Zertifikat“ und tippe darauf.",
        "Tippe auf „Trotzdem installieren“ und wähle pocket-money.crt aus den Downloads.",
      ],
      homeScreen: "Öffne in der App das Menü von Chrome (⋮) und tippe auf „Zum Startbildschirm hinzufügen“.",
    },
    mac: {
      name: "Mac",
      steps: [
        "Lade das Zertifikat und öffne es. Füge es dem Schlüsselbund „Anmeldung“ hinzu.",
        "Doppelklicke in der Schlüsselbundverwaltung auf „{name}“.",
        "Wähle unter „Vertrauen“ die Option „Immer vertrauen“ und schließe das Fenster.",
      ],
      homeScreen:
        "Wähle in der App bei Safari Ablage › Zum Dock hinzufügen, bei Chrome „Installieren“ in der Adressleiste.",
    },
    windows: {
      name: "Windows",
      steps: [
        "Lade das Zertifikat, öffne es und wähle „Zertifikat installieren“.",
        "Wähle „Aktueller Benutzer“ und dann „Alle Zertifikate in folgendem Speicher speichern“.",
        "Wähle „Vertrauenswürdige Stammzertifizierungsstellen“, schließe ab und antworte mit Ja.",
      ],
      homeScreen: "Wähle in der App „Installieren“ in der Adressleiste oder setze ein Lesezeichen.",
    },
    linux: {
      name: "Linux, Chromebook oder Firefox",
      steps: [
        "Lade das Zertifikat.",
        "Öffne die Einstellungen des Browsers, suche nach „Zertifikate“ und öffne deren Liste.",
        "Importiere pocket-money.crt als Zertifizierungsstelle und vertraue ihr für Websites.",
      ],
      homeScreen: "Wähle in der App „Installieren“ in der Adressleiste oder setze ein Lesezeichen.",
    },
  },
  safe: "Ist das sicher?",
  safeBecause:
    "Dein Server kann nur für Adressen im Heimnetz bürgen, nie für eine Seite im Internet. Ob das Zertifikat wirklich deines ist, zeigt sein SHA-256-Fingerabdruck: Vergleiche den in den Einstellungen dieses Geräts mit dem, den der Server ausgegeben hat.",
  fingerprint: "Fingerabdruck von „{name}“",
  check: "Prüfen, ob es geklappt hat",
  installed: "Ich habe es installiert",
  checking: "Wird geprüft …",
  works: "Geschafft. Dieses Gerät vertraut deinem Server.",
  fails:
    "Dieses Gerät vertraut deinem Server noch nicht. Geh die Schritte noch einmal durch, vor allem den letzten. Hilft das nicht, starte den Browser neu.",
  unreachable: "Der Server antwortet nicht. Läuft er, und ist dieses Gerät in eurem WLAN?",
  open: "Die App öffnen",
  afterCheck: "Nach der Prüfung erscheint hier der Knopf.",
  openApp: "Pocket Money öffnen",
  byAddress:
    "Dieses Gerät findet den Server über seine Nummer. Gib dem Server im Router eine feste Adresse, damit die Nummer gleich bleibt.",
  away: "Unterwegs funktioniert die App offline und gleicht sich zu Hause wieder ab.",
};

const da: SetupWords = {
  title: "Gør denne enhed klar",
  intro:
    "Pocket Money kører på en computer hjemme hos jer. Fortæl denne enhed én gang, at den kan stole på den.",
  trust: "Stol på din server",
  device: "Denne enhed",
  download: "Hent certifikatet",
  devices: {
    ios: {
      name: "iPhone eller iPad",
      steps: [
        "Tryk på knappen nedenfor i Safari, og tryk på Tillad.",
        "Åbn Indstillinger, tryk på Profil hentet og derefter på Installer.",
        "Gå til Indstillinger › Generelt › Om › Indstillinger for certifikattillid, og slå “{name}” til.",
      ],
      homeScreen:
        "Tryk på Del i appen og derefter på Føj til hjemmeskærm. Åbn den derfra, før du logger ind.",
    },
    android: {
      name: "Android",
      steps: [
        "Tryk på knappen nedenfor. Luk beskeden, hvis der står, at filen ikke kan installeres.",
        "Åbn Indstillinger, søg efter “CA-certifikat”, og tryk på det.",
        "Tryk på Installer alligevel, og vælg pocket-money.crt blandt dine downloads.",
      ],
      homeScreen: "Åbn Chromes menu (⋮) i appen, og tryk på Føj til startskærm.",
    },
    mac: {
      name: "Mac",
      steps: [
        "Hent certifikatet, og åbn det. Føj det til nøgleringen Log ind.",
        "Dobbeltklik på “{name}” i Hovednøglering.",
        "Vælg Godkend altid under Godkend, og luk vinduet.",
      ],
      homeScreen:
        "Vælg Arkiv › Føj til Dock i Safari eller Installer i Chromes adresselinje, når appen er åben.",
    },
    windows: {
      name: "Windows",
      steps: [
        "Hent certifikatet, åbn det, og vælg Installer certifikat.",
        "Vælg Aktuel bruger og derefter “Placer alle certifikater i følgende certifikatlager”.",
        "Vælg Rodnøglecentre, der er tillid til. Afslut, og svar Ja.",
      ],
      homeScreen: "Vælg Installer i adresselinjen, når appen er åben, eller lav et bogmærke.",
    },
    linux: {
      name: "Linux, Chromebook eller Firefox",
      steps: [
        "Hent certifikatet.",
        "Åbn browserens indstillinger, søg efter “certifikater”, og åbn listen over dem.",
        "Importer pocket-money.crt som nøglecenter, og stol på det til websteder.",
      ],
      homeScreen: "Vælg Installer i adresselinjen, når appen er åben, eller lav et bogmærke.",
    },
  },
  safe: "Er det sikkert?",
  safeBecause:
    "Din server kan kun stå inde for adresser på et hjemmenetværk, aldrig for en side på internettet. Vil du være sikker på, at certifikatet er dit eget, så sammenlign dets SHA-256-fingeraftryk i enhedens indstillinger med det, serveren skrev.",
  fingerprint: "Fingeraftryk for “{name}”",
  check: "Tjek, at det virker",
  installed: "Jeg har installeret det",
  checking: "Tjekker …",
  works: "Det virker. Denne enhed stoler på din server.",
  fails:
    "Denne enhed stoler ikke på din server endnu. Gå trinene igennem igen, især det sidste. Hjælper det ikke, så genstart browseren.",
  unreachable: "Serveren svarer ikke. Er den tændt, og er denne enhed på jeres wi-fi?",
  open: "Åbn appen",
  afterCheck: "Knappen kommer frem her, når tjekket er gået godt.",
  openApp: "Åbn Pocket Money",
  byAddress:
    "Denne enhed finder serveren på dens nummer. Giv serveren en fast adresse i routeren, så nummeret ikke skifter.",
  away: "Når I er ude, virker appen offline, og den opdaterer sig, når I er hjemme igen.",
};

export const SETUP_WORDS: Record<Locale, SetupWords> = { en, de, da };
