import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';

/** Returns a ref whose view receives the screen reader's focus once it has faded in. */
export function useInitialFocus(): RefObject<View | null> {
  const view = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return view;
}
