import type { ReactNode } from 'react';

import { usePalette } from '@Contexts/PaletteContext';
import type { ChoiceRequest, DialogResultProps } from '@Types/Dialogs';

import { Button } from '../Controls/Button';
import { Dialog } from './Dialog';

/** One button for each option. */
export function ChoiceDialog<Value>({
  options,
  onConfirm,
  ...dialogProps
}: ChoiceRequest<Value> & DialogResultProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Dialog {...dialogProps}>
      {options.map(({ label, value, isDestructive }) => (
        <Button
          key={label}
          variant={options.length > 1 ? 'tinted' : 'primary'}
          label={label}
          color={isDestructive ? palette.danger : palette.accent}
          onPress={() => onConfirm(value)}
        />
      ))}
    </Dialog>
  );
}
