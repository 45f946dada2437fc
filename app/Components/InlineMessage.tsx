import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/Tokens';
import { useAnnouncement } from '@Hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineMessageProps {
  kind: 'info' | 'error';
  /** Nothing is rendered while this is `undefined`. */
  message: string | undefined;
}

export function InlineMessage({ kind, message }: InlineMessageProps): ReactNode {
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);
  if (message === undefined) return null;

  const tone = isError ? 'dangerText' : 'mutedText';
  return (
    <View style={styles.row}>
      <Icon name={isError ? 'alert-circle' : 'information-circle-outline'} size={17} tone={tone} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="caption"
        tone={tone}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
