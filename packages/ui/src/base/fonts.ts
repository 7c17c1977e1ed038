import { Alegreya_800ExtraBold } from "@expo-google-fonts/alegreya/800ExtraBold";
import { NunitoSans_500Medium } from "@expo-google-fonts/nunito-sans/500Medium";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { fonts } from "@pocket/theme";
import { useFonts } from "expo-font";

import { iconFont } from "./icon-font.ts";

const FACES = { Alegreya_800ExtraBold, NunitoSans_500Medium, NunitoSans_700Bold, [fonts.icons]: iconFont };

/** True once the fonts have loaded, or have failed and the system's must do. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
