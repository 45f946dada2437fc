import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ColorPicker } from '@Components/ColorPicker/ColorPicker';
import { SwitchRow } from '@Components/Controls/SwitchRow';
import { TextField } from '@Components/Controls/TextField';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { TASK_SWATCHES } from '@Constants/Colors';
import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { DraftErrors } from '@Domain/taskValidation';
import { useFocusedInputScroll } from '@Hooks/useFocusedInputScroll';

import type { FieldProps } from '../Hooks/useTaskForm';
import { IconField } from './IconField';
import { RecurrenceField } from './RecurrenceField';
import { SaveFooter } from './SaveFooter';
import { TimeFields } from './TimeFields';
import { TitleField } from './TitleField';
import { TitleSuggestions } from './TitleSuggestions';

interface TaskFormProps {
  fieldProps: FieldProps;
  isNewTask: boolean;
  titleInput: Ref<TextInput>;
  onSave: (onInvalid: (errors: DraftErrors) => void) => void;
}

export function TaskForm({ fieldProps, isNewTask, titleInput, onSave }: TaskFormProps): ReactNode {
  const palette = usePalette();
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const { handleViewportLayout, scrollToFocusedInput } = useFocusedInputScroll(scrollView, content);
  const { draft, errors, color, onChange } = fieldProps;

  function scrollToErrors({ title, time, color: colorError }: DraftErrors): void {
    if (title ?? time ?? colorError) scrollView.current?.scrollTo({ y: 0 });
    else scrollView.current?.scrollToEnd({ animated: true });
    if (!title && !time) scrollToFocusedInput();
  }

  return (
    <>
      <View onLayout={handleViewportLayout} style={styles.viewport}>
        <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false} style={styles.content}>
            <TitleField ref={titleInput} {...fieldProps} />
            {isNewTask && <TitleSuggestions {...fieldProps} />}
            <TimeFields {...fieldProps} />
            <View>
              <FieldLabel>Colour</FieldLabel>
              <ColorPicker
                InputComponent={BottomSheetTextInput}
                label="Colour"
                swatches={TASK_SWATCHES}
                colorText={draft.colorText}
                error={errors.color}
                onFocus={scrollToFocusedInput}
                onChange={(colorText) => onChange({ ...draft, colorText })}
              />
            </View>
            <IconField {...fieldProps} />
            <Card>
              <RecurrenceField {...fieldProps} />
              <View style={[styles.divider, { backgroundColor: palette.border }]} />
              <SwitchRow
                label="Mark done"
                leading={<Icon name="checkmark-circle-outline" tone="accentText" />}
                isOn={draft.done}
                onChange={(done) => onChange({ ...draft, done })}
              />
            </Card>
            <TextField
              InputComponent={BottomSheetTextInput}
              label="Notes"
              placeholder="Notes"
              multiline
              value={draft.notes}
              error={errors.notes}
              onFocus={scrollToFocusedInput}
              onChangeText={(notes) => onChange({ ...draft, notes })}
              style={styles.notes}
            />
          </View>
        </BottomSheetScrollView>
      </View>
      <SaveFooter color={color} isNewTask={isNewTask} onSave={() => onSave(scrollToErrors)} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.md },
  // A fixed height makes long notes scroll inside the field, which keeps the caret visible.
  notes: { height: 72, textAlignVertical: 'top' },
});
