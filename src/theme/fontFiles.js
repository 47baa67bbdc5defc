// Each weight is imported from its own folder: a package's index would bundle every weight.
import { Cinzel_700Bold } from "@expo-google-fonts/cinzel/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Rajdhani_700Bold } from "@expo-google-fonts/rajdhani/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONT_FILES = {
  Cinzel_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Rajdhani_700Bold,
  ...Ionicons.font,
};
