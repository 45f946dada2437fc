import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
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
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          styles.illustration,
          { backgroundColor: applyOpacity(palette.accent, 0.12) },
        ]}
      >
        <Icon name={icon} size={72} tone="mutedText" />
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: palette.accent, borderColor: palette.background },
          ]}
        >
          <Icon name={badgeIcon} size={22} color={palette.onAccent} />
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
    paddingVertical: SPACING.xl,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  illustration: { width: 148, height: 148, marginBottom: SPACING.md },
  badge: { position: 'absolute', right: 12, bottom: 12, width: 52, height: 52, borderWidth: 4 },
});
