import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useIsShortScreen } from '@Hooks/useIsShortScreen';
import type { IconName } from '@Types/Icons';
import { applyOpacity } from '@Utils/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusViewProps {
  icon: IconName;
  badgeIcon: IconName;
  title: string;
  message: string;
}

/** An illustrated empty, error or success state that fills the available space. */
export function StatusView({ icon, badgeIcon, title, message }: StatusViewProps): ReactNode {
  const palette = usePalette();
  const size = useIsShortScreen() ? 88 : 148;
  const badgeSize = 16 + size / 4;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          styles.illustration,
          { width: size, height: size, backgroundColor: applyOpacity(palette.accent, 0.12) },
        ]}
      >
        <Icon name={icon} size={size / 2} tone="mutedText" />
        <View
          style={[
            styles.circle,
            styles.badge,
            {
              width: badgeSize,
              height: badgeSize,
              backgroundColor: palette.accent,
              borderColor: palette.background,
            },
          ]}
        >
          <Icon name={badgeIcon} size={badgeSize * 0.42} color={palette.onAccent} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="paragraph" tone="mutedText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  illustration: { marginBottom: SPACING.xs },
  badge: { position: 'absolute', right: '4%', bottom: '4%', borderWidth: 4 },
});
