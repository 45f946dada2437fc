import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useIsShortScreen } from '@Hooks/useIsShortScreen';
import { useRootNavigation } from '@Hooks/useRootNavigation';

import { AppText } from '../AppText';
import { TextButton } from '../Controls/TextButton';

/** At the default text size. */
export const EMPTY_DAY_HEIGHT = { short: 80, regular: 158 } as const;

const ARROW_CURVE = 'M92 3C122 10 124 40 103 39C88 38 88 22 102 23C126 26 112 58 68 70';
const ARROW_HEAD = 'M74 61L66 70.5L78 74';

/** The prompt for a date without tasks. Its arrow points at the "+" button below it. */
export function EmptyDay(): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  const navigation = useRootNavigation();

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" isCentered>
        Your day is wide open
      </AppText>
      <View style={styles.hint}>
        <AppText tone="mutedText">Add a task, or</AppText>
        <TextButton
          label="import your calendar"
          variant="strong"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
      {!isShortScreen && (
        <Svg
          aria-hidden
          width={128}
          height={78}
          fill="none"
          stroke={palette.accentText}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ARROW_CURVE} strokeDasharray="4 6" />
          <Path d={ARROW_HEAD} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.xs,
  },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    marginTop: -SPACING.xs,
  },
});
