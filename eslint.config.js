const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** A folder of src/ imports only from the layers after its own, so no screen imports another. */
const LAYERS = [
  ["phone"],
  ["log", "history", "chart", "export", "settings", "notice"],
  ["backup"],
  ["report"],
  ["entry"],
  ["store"],
  ["services"],
  ["db"],
  ["ui"],
  ["i18n"],
  ["diary"],
].map((layer) => layer.map((folder) => `./src/${folder}`));

const LAYER_ZONES = LAYERS.flatMap((layer, depth) => {
  const aboveOrBeside = LAYERS.slice(0, depth + 1).flat();
  return layer.map((target) => ({
    target,
    from: aboveOrBeside.filter((other) => other !== target),
  }));
}).filter(({ from }) => from.length > 0);

const ZONES = [
  ...LAYER_ZONES,
  {
    target: ["./app", "./src/*.tsx"],
    from: "./src/phone",
    message: "Only index.tsx hands in services.",
  },
  { target: ["./app", "./src", "./index.tsx"], from: ["./dev", "./test", "./bench", "./e2e"] },
];

const PACKAGE_ROOTS = ["lucide-react-native", "date-fns", "@expo-google-fonts/nunito"].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: "Metro does not shake trees, so import the one file that you need.",
  }),
);

const BEHIND_SERVICES = {
  group: [
    "@react-native-community/datetimepicker",
    "expo-constants",
    "expo-crypto",
    "expo-document-picker",
    "expo-file-system",
    "expo-haptics",
    "expo-localization",
    "expo-print",
    "expo-sharing",
    "expo-splash-screen",
    "expo-sqlite",
    "react-native-view-shot",
  ],
  message: "Only src/phone imports this. Ask `Services` for it.",
};

const NOT_IN_HERMES = "Hermes does not have this.";
const ITERATOR =
  "CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]";
const ITERATOR_HELPERS =
  "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";

const HERMES_SYNTAX = [
  "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|fromBase64|toBase64|formatToParts)$/]",
  "MemberExpression[object.name='RegExp'][property.name='escape']",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
  `MemberExpression[property.name=${ITERATOR_HELPERS}] > ${ITERATOR}`,
  `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression[callee.property.name='matchAll']`,
  "Literal[regex.flags=/v/]",
].map((selector) => ({ selector, message: NOT_IN_HERMES }));

const ONE_CLOCK = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[property.name=/^(getTimezoneOffset|getFullYear|getMonth|getDate|getHours)$/]",
].map((selector) => ({ selector, message: "Read the time and the zone from the clock service." }));

const ONE_PALETTE = [
  {
    selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
    message: "Colours live in tokens.ts.",
  },
];

const ONE_SOURCE_OF_TEXT = [
  "JSXText[value=/\\S/]",
  "JSXAttribute[name.name=/^(label|title|hint|message|placeholder|aria-label)$/] > Literal",
].map((selector) => ({ selector, message: "Texts live in src/i18n/locales." }));

const forbid = (...groups) => ({ "no-restricted-syntax": ["error", ...groups.flat()] });

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expo,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", "sibling"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "app/**/*.tsx", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: ZONES }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["Temporal", "Iterator", "FinalizationRegistry", "crypto", "Buffer"].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "Rill makes no network calls.",
        })),
      ],
      "no-restricted-imports": ["error", { paths: PACKAGE_ROOTS, patterns: [BEHIND_SERVICES] }],
      "@typescript-eslint/no-explicit-any": "error",
      ...forbid(HERMES_SYNTAX, ONE_CLOCK, ONE_PALETTE, ONE_SOURCE_OF_TEXT),
    },
  },
  {
    files: ["src/phone/**"],
    rules: { "no-restricted-imports": ["error", { paths: PACKAGE_ROOTS }] },
  },
  { files: ["src/i18n/languages.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["src/phone/reportError.ts"], rules: { "no-console": "off" } },
  { files: ["src/phone/clock.ts", "src/ui/tokens.ts"], rules: forbid(HERMES_SYNTAX) },
]);
