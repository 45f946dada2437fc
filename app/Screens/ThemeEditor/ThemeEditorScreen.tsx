import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ColorPicker } from '@Components/ColorPicker/ColorPicker';
import { Button } from '@Components/Controls/Button';
import { TextButton } from '@Components/Controls/TextButton';
import { TextField } from '@Components/Controls/TextField';
import { InlineMessage } from '@Components/InlineMessage';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { StackScreen } from '@Components/Layout/StackScreen';
import { useInteractionLock } from '@Hooks/useInteractionLock';
import { useThemeDeletion } from '@Hooks/useThemeDeletion';
import type { RootScreenProps } from '@Types/Navigation';

import { RoleSelector } from './Components/RoleSelector';
import { ThemePreview } from './Components/ThemePreview';
import { useEditorExit } from './Hooks/useEditorExit';
import { useThemeForm } from './Hooks/useThemeForm';
import { ROLE_LABELS, ROLE_SWATCHES } from './themeRoles';

export function ThemeEditorScreen({ route }: RootScreenProps<'ThemeEditor'>): ReactNode {
  const { theme } = route.params;
  const {
    draft,
    colors,
    activeRole,
    errors,
    hasUnsavedChanges,
    setActiveRole,
    setField,
    submitForm,
  } = useThemeForm(theme);
  const { isExiting, exitEditor } = useEditorExit(hasUnsavedChanges);
  const requestThemeDelete = useThemeDeletion();
  useInteractionLock();

  function handleSave(): void {
    if (!isExiting && submitForm()) exitEditor();
  }

  async function handleDelete(): Promise<void> {
    if (theme && (await requestThemeDelete(theme))) exitEditor();
  }

  return (
    <StackScreen
      title={theme ? 'Edit theme' : 'New theme'}
      headerAction={theme && <TextButton label="Delete" tone="dangerText" onPress={handleDelete} />}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenBody footer={<Button label="Save theme" onPress={handleSave} />}>
          <ThemePreview colors={colors} />
          <FieldLabel>Name</FieldLabel>
          <TextField
            label="Name"
            placeholder="Name your theme"
            returnKeyType="done"
            value={draft.name}
            error={errors.name}
            onChangeText={(text) => setField('name', text)}
          />
          <FieldLabel>Colours</FieldLabel>
          <RoleSelector colors={colors} activeRole={activeRole} onChange={setActiveRole} />
          <ColorPicker
            key={activeRole}
            label={ROLE_LABELS[activeRole]}
            swatches={ROLE_SWATCHES[activeRole]}
            colorText={draft[activeRole]}
            error={errors.color}
            onChange={(text) => setField(activeRole, text)}
          />
          <InlineMessage kind="error" message={errors.contrast} />
        </ScreenBody>
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
