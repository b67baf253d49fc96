/** The app's design rules, as lint. The root configuration spreads this list. */
const i18next = require('eslint-plugin-i18next');
const reactHooks = require('eslint-plugin-react-hooks');

const SOURCE = ['apps/mobile/src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

const element = (name) => `JSXOpeningElement[name.name=/^(${name})$/]`;
const SPOKEN = '/^(label|title|message|hint|detail|placeholder|aria-label|\\w+Label)$/';

const FORBIDDEN_SYNTAX = {
  'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\()/]': 'Take colours from the palette.',
  'Property[key.name=/[cC]olor$/] > Literal[value!="transparent"]':
    'Take colours from the palette.',
  'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border)\\w*(Left|Right)\\w*)$/]':
    'Write start or end, so that Arabic mirrors it.',
  'Property[key.name="textAlign"] > Literal[value=/^(left|right)$/]': "Use Text's align.",
  'ObjectExpression > Property[key.name=/^(shadow(Color|Offset|Opacity|Radius)|boxShadow|elevation)$/]':
    'Use a hairline: shadows are slow on Android.',
  'Property[key.name="borderStyle"] > Literal[value=/^(dotted|dashed)$/]':
    'Android draws these unreliably: use LeaderRow or TearLine.',
  'ObjectExpression > Property[key.name="fontWeight"]':
    "Use one of Text's voices: each weight is a family of its own.",
  [`${element('\\w*ScrollView|FlatList|FlashList')}:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))`]:
    'Set keyboardShouldPersistTaps="handled", or the first tap is lost.',
  [`${element('FlashList|RowList|PagedList')} > JSXAttribute[name.name=/^(horizontal|numColumns)$/]`]:
    'These break in a right-to-left browser: use plain views.',
  'JSXAttribute[name.name=/^(entering|exiting|layout)$/]':
    'Only presses, sheets and skeletons move.',
  [`JSXAttribute[name.name=${SPOKEN}] > Literal[value=/[A-Za-z]{2}/]`]: 'Translate this text.',
  'MemberExpression[object.name="Intl"], MemberExpression[property.name=/^toLocale(Date|Time)?String$/]':
    'Hermes lacks much of Intl: format with @tajhiz/rules.',
  'MemberExpression[property.name=/^(toSorted|toSpliced|groupBy)$/]':
    'Not every Hermes has this method.',
  'MemberExpression[object.name="form"][property.name=/^(watch|formState)$/]':
    'React Compiler freezes these: use useWatch or useFormState.',
};

const restricted = (name, message, importNames) => ({
  name,
  message,
  importNames,
  allowTypeImports: true,
});

const EVERYWHERE = [
  restricted('lucide-react-native', 'Import icons one by one: lucide-react-native/icons/house.'),
  ...['inter', 'jetbrains-mono', 'fraunces', 'ibm-plex-sans-arabic'].map((face) =>
    restricted(`@expo-google-fonts/${face}`, 'Import fonts by weight.'),
  ),
  restricted('react-native', 'It asks nothing in a browser: use askToConfirm.', ['Alert']),
];

const OUTSIDE_SHARED_PARTS = [
  restricted('react-native', 'Use the part of components/ui.', [
    'Text',
    'TextInput',
    'Button',
    'Image',
    'Modal',
    'Switch',
    'Pressable',
    'TouchableOpacity',
    'KeyboardAvoidingView',
    'SafeAreaView',
  ]),
  restricted('@gorhom/bottom-sheet', 'Use Sheet.'),
  restricted('@shopify/flash-list', 'Use RowList or PagedList.'),
  restricted('expo-image', 'Use Picture.'),
];

// The root's own no-restricted-imports holds the package boundaries, so these take the other name.
const imports = (paths) => ({ '@typescript-eslint/no-restricted-imports': ['error', { paths }] });
const syntax = (table) => ({
  'no-restricted-syntax': [
    'error',
    ...Object.entries(table).map(([selector, message]) => ({ selector, message })),
  ],
});

module.exports = [
  { ...reactHooks.configs.flat.recommended, files: SOURCE },
  {
    files: SOURCE,
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-text-only', words: { exclude: ['[^A-Za-zÀ-ÿء-ي]+'] } },
      ],
      // A component that the compiler skips re-renders with its parent.
      'react-hooks/todo': 'error',
      ...syntax(FORBIDDEN_SYNTAX),
      ...imports([...EVERYWHERE, ...OUTSIDE_SHARED_PARTS]),
    },
  },
  { files: ['apps/mobile/src/components/ui/**'], rules: imports(EVERYWHERE) },
  {
    files: ['apps/mobile/src/app/**/*.test.{ts,tsx}'],
    rules: syntax({ Program: 'Every file under src/app is a route: put tests elsewhere.' }),
  },
];
