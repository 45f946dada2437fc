import type { ViewStyle } from 'react-native';

import { DIAL_RADIUS } from '@Constants/Dial';
import type { Point } from '@Types/Dial';

/** Centres a square view of `size` points on `point`. `scale` is points per dial unit. */
export function getPositionStyle(point: Point, scale: number, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: (DIAL_RADIUS + point.x) * scale - size / 2,
    top: (DIAL_RADIUS + point.y) * scale - size / 2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export function getCenteredStyle(scale: number, size: number): ViewStyle {
  return getPositionStyle({ x: 0, y: 0 }, scale, size);
}

/** The transform that moves a centred view to `point`. */
export function getTranslation(
  point: Point,
  scale: number,
): [{ translateX: number }, { translateY: number }] {
  'worklet';
  return [{ translateX: point.x * scale }, { translateY: point.y * scale }];
}

/** Converts view coordinates, as a gesture reports them, to dial units. */
export function convertToDialPoint(viewPoint: Point, scale: number): Point {
  'worklet';
  return { x: viewPoint.x / scale - DIAL_RADIUS, y: viewPoint.y / scale - DIAL_RADIUS };
}
