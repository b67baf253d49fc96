/**
 * Modules that a library always imports and the app never runs. Metro bundles each as an empty
 * module, and Jest loads it as one, so the tests drive what ships. Most are only passed on by a
 * library's index: after an upgrade, check that the library has not begun to call one itself.
 */

const anyOf = (...patterns) => new RegExp(patterns.join('|'));

/** [importer, imported] */
const EVERYWHERE = [
  // The router's native tabs, with a font of 1 MB, and its native toolbars.
  [/\/expo-router\//, anyOf('^expo-symbols$', '^@expo/ui/')],
  [/\/expo-router\/.*\/StackToolbarView\/index\.js$/, /^\.\/native$/],

  // Ready-made entering, exiting and screen transitions, which the app's lint rules out.
  [
    /\/react-native-reanimated\/.*\/index\.[jt]s$/,
    /^\.\/(defaultAnimations|defaultTransitions|screenTransition)(\/index\.js)?$/,
  ],

  // Drawings are paths and shapes, never markup or filters.
  [/\/react-native-svg\//, /^\.\/(xml|elements\/filters\/\w+)(\.js)?$/],

  // Messages in other languages, and schemas as code or JSON.
  [/\/zod\//, /\/(locales\/index|compile|serialize|deserialize|from-json-schema)\.c?js$/],

  // The app only parses a number: it neither finds numbers in text nor formats them as typed.
  [
    /\/libphonenumber-js\/(min|core)\/index\.js$/,
    /\/(exports|es6)\/.*(AsYouType|Matcher|(find|search)\w*Numbers|formatIncomplete)/,
  ],

  // Sentry reports errors, and nothing else.
  [/\/@sentry\//, /^@sentry-internal\/(replay|replay-canvas|feedback)$/],
  [
    /\/@sentry\/core\/build\/\w+\/index\.js$/,
    anyOf(
      '/(vercel-ai|openai|anthropic-ai|google-genai|langchain|langgraph|mcp-server|featureFlags)/',
      '/(supabase|zoderrors|consola|requestdata|trpc|server-runtime-client|offline|multiplexed)\\.js$',
    ),
  ],
  [
    /\/@sentry\/browser\/build\/.*\/index\.js$/,
    anyOf(
      // These two call the feedback package as they load.
      '^\\./feedback(Async|Sync)\\.js$',
      '^\\./(profiling|integrations/featureFlags)/',
      '/(browserTracingIntegration|reportPageLoaded|offline|webWorker|graphqlClient|request)\\.js$',
    ),
  ],
  [/\/@sentry-internal\/browser-utils\/build\/\w+\/index\.js$/, /^\.\/metrics\//],
  [/\/@sentry\/react\/build\/\w+\/index\.js$/, /^\.\/(reactrouter\w*|tanstackrouter|redux)\.js$/],
  [/\/@sentry\/react-native\//, /\/feedback\//],
];

const ON_PHONES = [
  // Behind a test for a browser.
  [/\/react-native-reanimated\/.*\/createAnimatedComponent\//, /\/layoutReanimation\/web/],
];

const IN_BROWSERS = [
  // Every browser has its own.
  [/\/lib\/i18n\.ts$/, /^intl-pluralrules$/],
];

const IN_RELEASES = [
  // Behind a test for development. It brings in the whole of semver.
  [/\/react-native-reanimated\//, /\/workletsVersion(\.js)?$/],
];

exports.isLeftOut = (importer, imported, { platform, dev }) => {
  const path = importer.replaceAll('\\', '/');
  const tables = [EVERYWHERE, platform === 'web' ? IN_BROWSERS : ON_PHONES, dev ? [] : IN_RELEASES];
  return tables.flat().some(([from, name]) => name.test(imported) && from.test(path));
};
