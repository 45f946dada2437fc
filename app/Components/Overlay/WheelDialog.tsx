import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/Tokens';

import { Button } from '../Controls/Button';
import { Dialog } from './Dialog';

interface WheelDialogProps extends PropsWithChildren {
  title: string;
  onDone: () => void;
  onDismiss: () => void;
}

/** A dialog whose `children` are `Wheel`s, side by side. */
export function WheelDialog({ title, onDone, onDismiss, children }: WheelDialogProps): ReactNode {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <View style={styles.wheels}>{children}</View>
      <Button label="Done" onPress={onDone} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
});
