import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextButton } from '@Components/Controls/TextButton';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@Constants/Tokens';

interface SheetHeaderProps {
  title: string;
  onCancel: () => void;
  onDelete: (() => void) | undefined;
}

export function SheetHeader({ title, onCancel, onDelete }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <TextButton label="Cancel" tone="mutedText" onPress={onCancel} />
      </View>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.trailing}>
        {onDelete && <TextButton label="Delete" tone="dangerText" onPress={onDelete} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
