import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';

/** Each weight is a family of its own, because Android does not pick among a family's files. */
const FONT_FILES = {
  sans400: Inter_400Regular,
  sans500: Inter_500Medium,
  sans600: Inter_600SemiBold,
  mono400: JetBrainsMono_400Regular,
  mono700: JetBrainsMono_700Bold,
  display600: Fraunces_600SemiBold_Italic,
  arabic400: IBMPlexSansArabic_400Regular,
  arabic600: IBMPlexSansArabic_600SemiBold,
};

/** True once text can be drawn. */
export function useTypefacesReady(): boolean {
  const [loaded, failure] = useFonts(FONT_FILES);
  return loaded || failure !== null;
}
