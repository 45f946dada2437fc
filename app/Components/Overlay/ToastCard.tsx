import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerStore, useViewState, useViewStore } from '@Contexts/StoreProvider';
import { undoPlanChange } from '@Store/Actions/taskActions';
import { clearToast, SAVE_FAILED_TOAST, setToast } from '@Store/Actions/toastActions';

import { AppText } from '../AppText';
import { TextButton } from '../Controls/TextButton';
import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';

const ICON_NAMES = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

export function ToastCard(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const store = usePlannerStore();
  const viewStore = useViewStore();
  const toast = useViewState((state) => state.toast);
  if (!toast) return null;
  const { id, kind = 'success', message, description, undoSnapshot } = toast;

  function handleUndo(): void {
    if (undoPlanChange(store) === 'writeFailed') {
      setToast(viewStore, { ...SAVE_FAILED_TOAST, undoSnapshot });
    }
  }

  return (
    <View
      style={[
        styles.card,
        {
          marginTop: insets.top + SPACING.xs,
          backgroundColor: palette.surface,
          borderColor: palette.border,
          boxShadow: `0 8px 24px ${palette.shadow}`,
        },
      ]}
    >
      <Touchable
        role="alert"
        accessibilityHint="Dismisses the message"
        onPress={() => clearToast(viewStore, id)}
        style={styles.content}
      >
        <Icon
          name={ICON_NAMES[kind]}
          size={24}
          tone={kind === 'error' ? 'dangerText' : 'accentText'}
        />
        <View style={styles.text}>
          <AppText variant="strong">{message}</AppText>
          {description !== undefined && (
            <AppText variant="caption" tone="mutedText">
              {description}
            </AppText>
          )}
        </View>
      </Touchable>
      {undoSnapshot && (
        <TextButton label="Undo" variant="strong" onPress={handleUndo} style={styles.undo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flex: 1 },
  undo: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
