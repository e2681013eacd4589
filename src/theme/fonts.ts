import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** Bundled font files by family name. */
export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** The same files by the name that map layers use in `text-font`. */
export const mapFontAssets = {
  'Inter Regular': Inter_400Regular,
  'Inter Medium': Inter_500Medium,
  'Inter SemiBold': Inter_600SemiBold,
  'Inter Bold': Inter_700Bold,
};
