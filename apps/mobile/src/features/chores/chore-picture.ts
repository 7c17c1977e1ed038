import type { IconName } from "@pocket/ui";

// In English, German and Danish at once: a family's titles need not be in the reader's language.
const TELLING_WORDS: [IconName, RegExp][] = [
  ["plant", /plant|flower|garden|lawn|leaves|weed|pflanze|blume|garten|rasen|\blaub|blomst|græs/],
  ["pet", /\b(pet|dog|cat|fish)s?\b|rabbit|hamster|tier\b|hund|katze|kanin|fütter|gassi|kæledyr|katte|fodr/],
  ["car", /\bcar\b|\bauto\b|\bbil(en)?\b/],
  ["dishes", /dish|\btable\b|cook|spül|abwasch|geschirr|\btisch|koch|opvask|\bbord/],
  ["laundry", /laundry|clothes|wäsche|(^| |vaske)tøj/],
  ["bed", /\bbeds?\b|\bbett|\bseng/],
  ["delete", /rubbish|trash|garbage|\bbins?\b|müll|skrald|affald/],
  ["book", /\bread|homework|\blesen|hausaufgabe|\blæs|lektie/],
];

/** A picture for a chore's title, so that a child who is learning to read can tell their chores apart. */
export function chorePicture(title: string): IconName {
  const words = title.toLowerCase();
  return TELLING_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? "chore";
}
