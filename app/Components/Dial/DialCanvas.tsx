import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { DIAL_RADIUS, DIAL_SIZE } from '@Constants/Dial';

const VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAL_SIZE} ${DIAL_SIZE}`;

/** One drawing layer in dial units. A change redraws its whole layer, so layers are separate. */
export function DialCanvas({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
