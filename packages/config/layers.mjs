import { dirname, resolve, sep } from "node:path";

const FEATURES = "subscription account ledger goals allowance chores family queue news home".split(" ");

/** Each folder may import only from itself and those before it. What is not listed lies above them all. */
const LAYERS = {
  "apps/mobile/src/": ["routes", "frame", ...FEATURES.map((name) => `features/${name}`), "navigation"],
  "packages/rules/src/":
    "time records refusals core money news sync ledger goals allowance chores family".split(" "),
  "services/server/src/": "db store".split(" "),
};

function placeOf(file) {
  const path = file.replaceAll(sep, "/");
  const root = Object.keys(LAYERS).find((each) => path.includes(`/${each}`));
  if (!root) return undefined;
  const inside = path.slice(path.lastIndexOf(root) + root.length);
  const folder = LAYERS[root].find((each) => inside.startsWith(`${each}/`));
  return { inside, folder, height: folder ? LAYERS[root].indexOf(folder) : Infinity };
}

export const importsPointDown = {
  meta: {
    messages: {
      upward: "{{from}} lies below {{to}} and cannot import it: see docs/architecture.md.",
      inside: "Import another feature through its index.ts.",
    },
  },
  create(context) {
    const from = placeOf(context.filename);
    function check({ source }) {
      if (!from || !source?.value?.startsWith(".")) return;
      const to = placeOf(resolve(dirname(context.filename), source.value));
      if (!to || to.folder === from.folder) return;
      if (to.height > from.height)
        context.report({
          node: source,
          messageId: "upward",
          data: { from: from.folder, to: to.folder ?? to.inside },
        });
      else if (to.folder?.startsWith("features/") && !/^features\/\w+\/(index|screens)\.ts$/.test(to.inside))
        context.report({ node: source, messageId: "inside" });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
