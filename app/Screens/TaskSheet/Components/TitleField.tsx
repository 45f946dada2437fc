import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@Components/Controls/TextField';
import { IconTile } from '@Components/IconTile';
import { getTaskIcon } from '@Utils/taskDisplay';

import type { FieldProps } from '../Hooks/useTaskForm';

export function TitleField({
  ref,
  draft,
  errors,
  color,
  onChange,
}: FieldProps & { ref: Ref<TextInput> }): ReactNode {
  return (
    <TextField
      ref={ref}
      InputComponent={BottomSheetTextInput}
      label="Title"
      placeholder="Title"
      variant="heading"
      returnKeyType="done"
      leading={<IconTile name={getTaskIcon(draft.iconKey).name} color={color} />}
      value={draft.title}
      error={errors.title}
      onChangeText={(title) => onChange({ ...draft, title })}
    />
  );
}
