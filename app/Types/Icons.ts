import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TaskIcon {
  /** Stored as `iconKey`; never renamed. */
  key: string;
  name: IconName;
  /** The category name in Analytics and for screen readers. */
  label: string;
}
