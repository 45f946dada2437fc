import { type ReactNode, useState } from 'react';

import { ListRow } from '@Components/Controls/ListRow';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { applySuggestion } from '@Domain/taskDraft';
import { createSuggestionIndex, findSuggestions } from '@Domain/titleSuggestions';
import { getTaskIcon } from '@Utils/taskDisplay';
import { formatDuration } from '@Utils/timeFormat';
import { getTintColors } from '@Utils/tintColors';

import type { FieldProps } from '../Hooks/useTaskForm';

/** Builds its index once, on mount; a keystroke only queries it. */
export function TitleSuggestions({ draft, onChange }: FieldProps): ReactNode {
  const palette = usePalette();
  const store = usePlannerStore();
  const [index] = useState(() => createSuggestionIndex(store.getState()));
  const [appliedTitle, setAppliedTitle] = useState<string>();
  const suggestions = draft.title === appliedTitle ? [] : findSuggestions(index, draft.title);
  if (suggestions.length === 0) return null;

  return (
    <Card>
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.title}
          label={suggestion.title}
          value={formatDuration(suggestion.durationMin)}
          leading={
            <Icon
              name={getTaskIcon(suggestion.iconKey).name}
              color={getTintColors(palette, suggestion.colorHex).graphic}
            />
          }
          onPress={() => {
            setAppliedTitle(suggestion.title);
            onChange(applySuggestion(draft, suggestion));
          }}
        />
      ))}
    </Card>
  );
}
