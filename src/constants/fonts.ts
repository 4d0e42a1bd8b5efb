import Ionicons from '@expo/vector-icons/Ionicons';
import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import { MuktaVaani_400Regular } from '@expo-google-fonts/mukta-vaani/400Regular';
import { MuktaVaani_600SemiBold } from '@expo-google-fonts/mukta-vaani/600SemiBold';
import { MuktaVaani_700Bold } from '@expo-google-fonts/mukta-vaani/700Bold';

/** The bundled font files, by the family names in `FONT_FAMILIES`, and the icon font. */
export const FONT_ASSETS = {
  Mukta_400Regular,
  Mukta_600SemiBold,
  Mukta_700Bold,
  MuktaVaani_400Regular,
  MuktaVaani_600SemiBold,
  MuktaVaani_700Bold,
  ...Ionicons.font,
};
