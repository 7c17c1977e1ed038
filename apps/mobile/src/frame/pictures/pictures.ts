import type { Tone } from "@pocket/theme";
import type { IconName } from "@pocket/ui";

export type PictureSubject = "chore" | "goal";

interface Drawing {
  icon: IconName;
  tone: Tone;
}

const drawn = (icon: IconName, tone: Tone): Drawing => ({ icon, tone });

/** Families store these names, so none may be renamed or removed. */
const DRAWINGS = {
  chore: drawn("chore", "primary"),
  bed: drawn("bed", "info"),
  teeth: drawn("teeth", "info"),
  bath: drawn("bath", "info"),
  clothes: drawn("clothes", "warning"),
  shoes: drawn("shoes", "primary"),
  schoolbag: drawn("schoolbag", "warning"),
  lunch: drawn("food", "primary"),
  homework: drawn("homework", "warning"),
  book: drawn("book", "primary"),
  music: drawn("music", "warning"),
  toys: drawn("toys", "warning"),
  table: drawn("table", "primary"),
  dishes: drawn("dishes", "info"),
  dishwasher: drawn("dishwasher", "info"),
  cook: drawn("cook", "primary"),
  shopping: drawn("spend", "warning"),
  laundry: drawn("laundry", "info"),
  vacuum: drawn("vacuum", "warning"),
  clean: drawn("clean", "info"),
  rubbish: drawn("delete", "primary"),
  recycling: drawn("recycling", "positive"),
  post: drawn("post", "warning"),
  baby: drawn("baby", "primary"),
  pet: drawn("pet", "warning"),
  dog: drawn("dog", "warning"),
  cat: drawn("cat", "primary"),
  fish: drawn("fish", "info"),
  plant: drawn("watering", "positive"),
  lawn: drawn("lawn", "positive"),
  leaves: drawn("leaves", "positive"),
  snow: drawn("snow", "info"),
  car: drawn("car", "info"),
  bike: drawn("bike", "positive"),
  sport: drawn("sport", "positive"),
  star: drawn("star", "warning"),
  goal: drawn("goal", "primary"),
  bricks: drawn("bricks", "primary"),
  games: drawn("games", "info"),
  scooter: drawn("scooter", "positive"),
  skateboard: drawn("skateboard", "warning"),
  phone: drawn("phone", "info"),
  computer: drawn("computer", "info"),
  headphones: drawn("headphones", "primary"),
  camera: drawn("camera", "info"),
  watch: drawn("watch", "warning"),
  art: drawn("art", "primary"),
  horse: drawn("horse", "warning"),
  tent: drawn("tent", "positive"),
  trip: drawn("trip", "info"),
  ticket: drawn("ticket", "warning"),
  gift: drawn("gifts", "primary"),
  heart: drawn("heart", "primary"),
};

export type PictureName = keyof typeof DRAWINGS;

export interface Picture extends Drawing {
  name: PictureName;
}

const NAMES = Object.keys(DRAWINGS) as PictureName[];
const FIRST_OF_GOALS = NAMES.indexOf("goal");

export const PICTURES_ON_OFFER: Record<PictureSubject, PictureName[]> = {
  chore: NAMES.slice(0, FIRST_OF_GOALS),
  goal: [
    ...NAMES.slice(FIRST_OF_GOALS),
    ...(["toys", "bike", "sport", "book", "music", "clothes", "shoes", "pet", "car", "star"] as const),
  ],
};

// In English, German and Danish at once: a family's titles need not be in the reader's language. The first match wins.
const TELLING_WORDS: Record<PictureSubject, [PictureName, RegExp][]> = {
  chore: [
    ["teeth", /teeth|zähne|tænder/],
    ["vacuum", /vacuum|hoover|staubs|saugen|støvsug/],
    ["lawn", /\blawn|\bmow\b|\brasen|græs/],
    ["leaves", /leaves|\blaub|\bblade\b/],
    ["snow", /\bsnow|schnee|\bsne\b/],
    ["plant", /plant|flower|garden|weed|pflanze|blume|(^| )garten|unkraut|blomst|ukrudt/],
    ["dog", /\bdogs?\b|puppy|\bhund(e|en|ene)?\b|gassi/],
    ["cat", /\bcats?\b|kitten|katze|\bkat(te|\b)/],
    ["fish", /\bfish|\bfisch|\bfisk|a[qk][uv]arium|akvarie/],
    ["pet", /\bpets?\b|rabbit|hamster|guinea|tier\b|kanin|fütter|kæledyr|marsvin|\bfodr/],
    ["car", /\bcar\b|\bauto\b|\bbil(en)?\b/],
    ["bike", /\bbike|bicycle|fahrrad|cykel|cyklen/],
    ["dishwasher", /dishwasher|spülmaschine|geschirrspüler|opvaskemaskine|opvasker/],
    ["dishes", /\bdish|wash(ing)? up|spül|abwasch|geschirr|opvask|vask op/],
    ["table", /\btable\b|\btisch|\bbord/],
    ["lunch", /lunch|snack|brotdose|pausenbrot|madpakke/],
    ["cook", /\bcook|\bbake\b|\bkoch|\bbacken|lav (aftens)?mad/],
    ["shoes", /\bshoes?\b|schuh|\bsko(ene)?\b/],
    ["laundry", /laundry|wäsche|vasketøj|(^| )tøj(et)? (sammen|op)/],
    ["toys", /\btoys?\b|spielzeug|spielsachen|legetøj/],
    ["clothes", /clothes|dressed|pyjama|anziehen|kleid|(^| |nat)tøj/],
    ["schoolbag", /school ?bag|ranzen|schultasche|skoletaske/],
    [
      "clean",
      /bathroom|toilet|\bdust\b|window|\bbad putz|badezimmer|fenster|staub|badeværelse|vindue|støv af/,
    ],
    ["bath", /shower|\bbath\b|dusch|\bbaden\b|\bi bad\b/],
    ["bed", /\bbeds?\b|\bbett|\bseng/],
    ["recycling", /recycl|altpapier|altglas|pfand|genbrug|\bpant\b/],
    ["rubbish", /rubbish|trash|garbage|\bbins?\b|müll|skrald|affald/],
    ["homework", /homework|hausaufgabe|lektie/],
    ["book", /\bread|\blesen|\blæs/],
    ["music", /piano|guitar|violin|instrument|klavier|gitarre|geige|klaver/],
    ["shopping", /shopping|groceries|einkauf|køb ind|indkøb/],
    ["post", /\b(post|posten|mail)\b|briefkasten/],
    ["baby", /babysit/],
  ],
  goal: [
    ["bricks", /lego|duplo/],
    ["bike", /bike|bicycle|fahrrad|cykel/],
    ["scooter", /scooter|roller\b|løbehjul/],
    ["skateboard", /skate/],
    ["headphones", /headphone|headset|earbud|airpod|kopfhörer|høretelefon|hovedtelefon/],
    ["phone", /phone|handy|telefon|mobil\b/],
    ["computer", /computer|laptop|tablet|ipad|\bpc\b/],
    ["games", /game|nintendo|switch|playstation|xbox|konsol|spiel\b|spil\b/],
    ["camera", /[ck]amera/],
    ["watch", /watch|uhr\b|\bur\b/],
    ["horse", /horse|pony|riding|pferd|reit(en|stunde)|\bhest/],
    ["pet", /\b(pet|dog|cat|puppy|kitten|hund|katze|kat)\b|rabbit|hamster|kanin/],
    ["sport", /ball\b|bold\b|soccer/],
    ["book", /\bbooks?\b|buch\b|bücher|\bbog\b|bøger/],
    ["music", /guitar|piano|gitarre|klavier|klaver/],
    ["shoes", /shoe|sneaker|trainers|schuh|sko\b/],
    ["tent", /\btent\b|camp|zelt|\btelt|lejr/],
    ["trip", /\btrip\b|holiday|vacation|urlaub|reise|ferie|rejse/],
    ["ticket", /ticket|concert|cinema|kon[zc]ert|kino|biograf|billet/],
    ["gift", /\bgift|present|geschenk|gave\b|gaver\b/],
    ["toys", /\btoys?\b|teddy|doll\b|puppe|spielzeug|bamse|dukke|legetøj/],
  ],
};

function isKnown(name: string | null | undefined): name is PictureName {
  return !!name && Object.hasOwn(DRAWINGS, name);
}

/**
 * The picture that was chosen, or else one that fits the title, so that a child who is learning to read can tell
 * things apart. A name from a newer release counts as none.
 */
export function pictureOf(subject: PictureSubject, title: string, chosen?: string | null): Picture {
  const words = title.toLowerCase();
  const name = isKnown(chosen)
    ? chosen
    : (TELLING_WORDS[subject].find(([, pattern]) => pattern.test(words))?.[0] ?? subject);
  return { name, ...DRAWINGS[name] };
}
