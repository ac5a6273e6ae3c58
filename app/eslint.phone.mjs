// TypeScript checks the app against the DOM's types, since the same code runs in
// browsers. These rules catch what would then compile, and crash on a phone.
import globals from 'globals';
import {
  restricted,
  SAFARI_PROPERTIES,
  SAFARI_SYNTAX,
} from './eslint.safari.mjs';

/** The web APIs that React Native or Hermes provides. */
const PROVIDED = new Set(
  `AbortController AbortSignal Blob File FileReader FormData Headers Request
  Response TextEncoder URL URLSearchParams WebSocket XMLHttpRequest atob btoa
  cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console
  fetch performance queueMicrotask requestAnimationFrame requestIdleCallback
  setInterval setTimeout`.split(/\s+/),
);

const MISSING_GLOBALS = [
  ...Object.keys(globals.browser).filter(name => !PROVIDED.has(name)),
  ...['Buffer', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer'],
];

// Hermes also lacks the static methods that eslint.safari.mjs lists.
const MISSING_STATICS = {
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};

const MISSING_METHODS = ['arrayBuffer', 'throwIfAborted'];

const MISSING_SYNTAX = {
  'Literal[regex.flags=/v/]': 'Hermes lacks the regular expression flag v.',
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray|take|drop)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]':
    'Hermes lacks iterator helpers: spread into an array first.',
  'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(notation|signDisplay)$/]':
    'Hermes on iOS ignores this option.',
  'JSXElement[openingElement.name.name=/^(View|ScrollView|Touch)$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])':
    'On a phone, text and spaces must stand inside <Text>.',
  'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer[expression.value=" "]':
    'On a phone, a space must stand inside <Text>.',
};

/** services/device/ wraps each of these once. */
const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-documents/viewer',
  '@sentry/react-native',
  ...[
    'bootsplash',
    'contacts',
    'create-thumbnail',
    'date-picker',
    'device-info',
    'edge-to-edge',
    'haptic-feedback',
    'image-picker',
    'keychain',
    'mmkv',
    'nitro-sound',
    'permissions',
    'share',
    'video',
    'vision-camera',
  ].map(name => `react-native-${name}`),
];

const TESTS = ['**/*.test.*', '**/testing/**'];
const BROWSER_ONLY = ['**/*.web.*', 'app/web/**', 'app/src/**/browser/**'];
const message = 'Phones lack this. Use it only in a .web file.';

export default [
  {
    files: ['app/src/**/*.{ts,tsx}', 'app/web/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...SAFARI_PROPERTIES],
      'no-restricted-syntax': ['error', ...SAFARI_SYNTAX],
    },
  },
  {
    files: ['app/App.tsx', 'app/src/**/*.{ts,tsx}', 'protocol/src/**/*.ts'],
    ignores: [...TESTS, ...BROWSER_ONLY],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...SAFARI_PROPERTIES,
        ...restricted(MISSING_STATICS, MISSING_METHODS, message),
      ],
      'no-restricted-syntax': [
        'error',
        ...SAFARI_SYNTAX,
        ...Object.entries(MISSING_SYNTAX).map(([selector, why]) => ({
          selector,
          message: why,
        })),
      ],
    },
  },
  {
    files: ['app/App.tsx', 'app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/services/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...NATIVE_LIBRARIES.map(name => ({
          name,
          message: 'Use its wrapper in services/device/.',
        })),
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Its index adds 2 MB: import lucide-react-native/icons/NAME.',
        },
        {
          name: 'react-native',
          importNames: ['Alert', 'SafeAreaView', 'StatusBar'],
          message: 'It fails in browsers or edge to edge: use the kit instead.',
        },
      ],
    },
  },
];
