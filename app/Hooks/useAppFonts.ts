import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_500Medium } from '@expo-google-fonts/bricolage-grotesque/500Medium';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { useFonts } from 'expo-font';

import { FONTS } from '@Constants/Tokens';

/** Returns whether loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: BricolageGrotesque_400Regular,
    [FONTS.medium]: BricolageGrotesque_500Medium,
    [FONTS.semiBold]: BricolageGrotesque_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
