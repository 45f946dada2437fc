import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { measureSectorPath } from '../measureSectorPath';
import { advanceTime } from './app';
import { layOutSheet } from './taskSheet';

const DIAL_CENTER = 183;
const OUTER_RING_RADIUS = 132;

/** `hour` may be fractional. */
function getViewPoint(hour: number) {
  const angle = (hour * Math.PI) / 12;
  return {
    x: DIAL_CENTER + OUTER_RING_RADIUS * Math.sin(angle),
    y: DIAL_CENTER - OUTER_RING_RADIUS * Math.cos(angle),
  };
}

export function listSegmentLabels() {
  return within(screen.getByTestId('dial'))
    .queryAllByRole('button')
    .map(({ props }) => props['aria-label']);
}

/** Returns the fill and the extent of each segment as it is drawn in the current frame. */
export function measureSegments() {
  return screen.getAllByTestId(/^segment-/, { includeHiddenElements: true }).map((element) => {
    let path = element;
    while (!path.props.jestAnimatedProps) path = path.parent!;
    return { fill: path.props.fill, ...measureSectorPath(path.props.jestAnimatedProps.value.d) };
  });
}

export async function tapDial(hour: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('dial-tap'), [
      { state: State.END, ...getViewPoint(hour) },
    ]),
  );
  await advanceTime(0);
}

export async function openTaskAt(hour: number) {
  await tapDial(hour);
  await layOutSheet();
}

/** Starts a drag. `fireGestureHandler` is unsuitable, because it cannot pause between events. */
export async function startDrag(
  initialHour: number,
  gestureId: 'dial-drag' | 'dial-resize' = 'dial-drag',
) {
  const { handlerTag } = getByGestureTestId(gestureId);
  let hour = initialHour;

  async function emitEvent(state: State, oldState?: State) {
    const eventName =
      oldState === undefined ? 'onGestureHandlerEvent' : 'onGestureHandlerStateChange';
    act(() =>
      DeviceEventEmitter.emit(eventName, { handlerTag, state, oldState, ...getViewPoint(hour) }),
    );
    await advanceTime(0);
  }

  await emitEvent(State.BEGAN, State.UNDETERMINED);
  await emitEvent(State.ACTIVE, State.BEGAN);
  return {
    async movePointer(...hours: number[]) {
      for (hour of hours) await emitEvent(State.ACTIVE);
    },
    releasePointer: () => emitEvent(State.END, State.ACTIVE),
    cancelGesture: () => emitEvent(State.CANCELLED, State.ACTIVE),
  };
}

export async function dragSegment(fromHour: number, toHour: number, gestureId?: 'dial-resize') {
  const drag = await startDrag(fromHour, gestureId);
  await drag.movePointer(toHour);
  await drag.releasePointer();
}

export async function runSegmentAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
