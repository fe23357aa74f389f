import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const INTER_STYLES = ['400Regular', '500Medium', '500Medium_Italic', '600SemiBold', '700Bold'];

// System fonts differ between machines, and the output bytes must not.
export const FONT_OPTIONS = {
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
  fontFiles: [
    ...INTER_STYLES.map((style) => `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
    '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  ].map((specifier) => require.resolve(specifier)),
};
