import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/Tokens';
import type { IconName } from '@Types/Icons';
import { applyOpacity, getContentColor } from '@Utils/colors';

import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  color: string;
  /** `tinted` is smaller, with a translucent fill and the icon in `color`. */
  variant?: 'solid' | 'tinted';
}

export function IconTile({ name, color, variant = 'solid' }: IconTileProps): ReactNode {
  const isSolid = variant === 'solid';
  return (
    <View
      style={[
        styles.tile,
        styles[variant],
        { backgroundColor: isSolid ? color : applyOpacity(color, 0.16) },
      ]}
    >
      <Icon name={name} size={isSolid ? 22 : 19} color={isSolid ? getContentColor(color) : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  solid: { width: 42, height: 42, borderRadius: RADIUS.tile },
  tinted: { width: 34, height: 34, borderRadius: 10 },
});
