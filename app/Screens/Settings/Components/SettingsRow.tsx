import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@Components/Controls/ListRow';
import { IconTile } from '@Components/IconTile';
import { Card } from '@Components/Layout/Card';
import { usePalette } from '@Contexts/PaletteContext';
import type { IconName } from '@Types/Icons';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  tone?: 'accentText' | 'dangerText';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  tone = 'accentText',
  isBusy = false,
  onPress,
}: SettingsRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Card>
      <ListRow
        label={label}
        value={value}
        aria-busy={isBusy}
        leading={<IconTile variant="tinted" name={icon} color={palette[tone]} />}
        trailing={isBusy && <ActivityIndicator aria-hidden color={palette.accentText} />}
        onPress={isBusy ? undefined : onPress}
      />
    </Card>
  );
}
