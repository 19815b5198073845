/** The bundled font files, under the names that the type styles use. */
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import Feather from '@expo/vector-icons/Feather';

export const FONT_FILES = { Manrope_400Regular, Manrope_600SemiBold, NotoSerif_400Regular, ...Feather.font };
