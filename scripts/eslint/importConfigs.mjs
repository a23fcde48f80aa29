/** A directory may import from its own layer and from later ones. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'contexts', 'hooks', 'messages'],
  ['services'],
  ['database'],
  ['domain'],
  ['utils'],
  ['platform', 'theme'],
];
const UI_DIRECTORIES = LAYERS.slice(0, 3).flat();
const LOGIC_DIRECTORIES = ['services', 'database', 'domain', 'utils'];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'expo',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-localization',
  'expo-modules-core',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-dialog',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];

function restrictDirectories(directories, message) {
  return { regex: `^(\\.\\.?/)+(${directories.join('|')})/`, message };
}

const SHIPPED_CODE_PATTERNS = [
  restrictDirectories(['bench', 'dev', 'e2e', 'test'], 'Shipped code imports no tooling.'),
  {
    regex: '^(date-fns|lucide-react-native)$',
    allowTypeImports: true,
    message: 'Import one module, such as date-fns/format or lucide-react-native/icons/sun.',
  },
];

const DEVICE_PATTERNS = [
  { regex: `^(${DEVICE_LIBRARIES.join('|')})(/|$)`, message: 'Use an interface from platform/.' },
  restrictDirectories(['platform/native'], 'Only index.ts imports the native adapters.'),
];

function createConfig(files, patterns) {
  const options = { patterns: [...SHIPPED_CODE_PATTERNS, ...patterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', options] } };
}

function createLayerConfig(directory, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map(earlierDirectory => ({
      ...restrictDirectories([earlierDirectory], `${directory}/ is below ${earlierDirectory}/.`),
      allowTypeImports: earlierDirectory === 'navigation' && UI_DIRECTORIES.includes(directory),
    }));
  if (LOGIC_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^react(-native)?$', message: `${directory}/ uses no React.` });
  }
  return createConfig([`${directory}/**/*.{ts,tsx}`], [...DEVICE_PATTERNS, ...patterns]);
}

export const importConfigs = [
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createLayerConfig(directory, layerIndex)),
  ),
  createConfig(['App.tsx'], DEVICE_PATTERNS),
  createConfig(['index.ts'], []),
  createConfig(
    ['platform/native/**/*.{ts,tsx}'],
    [restrictDirectories([...UI_DIRECTORIES, 'services'], 'An adapter holds no app logic.')],
  ),
];
