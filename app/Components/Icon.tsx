import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@Contexts/PaletteContext';
import type { IconName } from '@Types/Icons';
import type { TextTone } from '@Types/Palette';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control that contains it has the accessible name. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
