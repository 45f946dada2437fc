import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useInitialFocus } from '@Hooks/useInitialFocus';

import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import { Backdrop } from './Backdrop';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  cancelLabel?: string;
  onDismiss: () => void;
}

/** A centred card with a title, `children` and a cancel button. */
export function Dialog({
  title,
  message,
  cancelLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const palette = usePalette();
  const heading = useInitialFocus();
  const insets = useSafeAreaInsets();

  return (
    <Backdrop
      onDismiss={onDismiss}
      style={[
        styles.backdrop,
        { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm },
      ]}
    >
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[styles.card, { backgroundColor: palette.background, borderColor: palette.border }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View ref={heading} accessible style={styles.text}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="paragraph" tone="mutedText" isCentered>
                {message}
              </AppText>
            )}
          </View>
          {children}
          <Button variant="secondary" label={cancelLabel} onPress={onDismiss} />
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md },
  card: {
    width: '100%',
    maxWidth: 350,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  text: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
