import type { ReactNode } from 'react';

import type { DialogResultProps, SelectionRequest } from '@Types/Dialogs';

import { ListRow } from '../Controls/ListRow';
import { Icon } from '../Icon';
import { Card } from '../Layout/Card';
import { Dialog } from './Dialog';

/** A radio list. Choosing a row confirms it. */
export function RadioDialog<Value>({
  options,
  selectedValue,
  onConfirm,
  ...dialogProps
}: SelectionRequest<Value> & DialogResultProps<Value>): ReactNode {
  return (
    <Dialog {...dialogProps}>
      <Card role="radiogroup">
        {options.map(({ label, value }) => (
          <ListRow
            key={label}
            role="radio"
            aria-checked={value === selectedValue}
            label={label}
            onPress={() => onConfirm(value)}
            trailing={
              value === selectedValue ? (
                <Icon name="checkmark-circle" size={24} tone="accentText" />
              ) : (
                <Icon name="ellipse-outline" size={24} tone="mutedText" />
              )
            }
          />
        ))}
      </Card>
    </Dialog>
  );
}
