import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useInitialFocus } from '@Hooks/useInitialFocus';
import type { DialogResultProps } from '@Types/Dialogs';
import type { IconName } from '@Types/Icons';

import { ListRow } from '../Controls/ListRow';
import { Icon } from '../Icon';
import { Card } from '../Layout/Card';
import { Backdrop } from './Backdrop';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onSelect: () => Promise<void> | void;
}

interface PopoverMenuProps extends DialogResultProps<MenuItem> {
  anchor: RefObject<View | null>;
  items: readonly MenuItem[];
}

/** Opens at the right margin below `anchor`, or above it if there is no room below. */
export function PopoverMenu({ anchor, items, onConfirm, onDismiss }: PopoverMenuProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const firstItem = useInitialFocus();
  const container = useRef<View>(null);
  const [top, setTop] = useState<number>();

  function positionMenu({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    container.current?.measureInWindow(
      (_containerX, containerY, _containerWidth, containerHeight) => {
        anchor.current?.measureInWindow((_anchorX, anchorY, _anchorWidth, anchorHeight) => {
          const anchorTop = anchorY - containerY;
          const fitsBelow =
            anchorTop + anchorHeight + layout.height <= containerHeight - insets.bottom;
          setTop(
            fitsBelow ? anchorTop + anchorHeight : Math.max(insets.top, anchorTop - layout.height),
          );
        });
      },
    );
  }

  return (
    <Backdrop onDismiss={onDismiss}>
      <View ref={container} collapsable={false} style={styles.container}>
        <Card
          role="menu"
          onLayout={positionMenu}
          style={[
            styles.menu,
            { top, opacity: top === undefined ? 0 : 1, borderColor: palette.border },
          ]}
        >
          {items.map((item, index) => (
            <ListRow
              key={item.label}
              ref={index === 0 ? firstItem : undefined}
              role="menuitem"
              label={item.label}
              leading={<Icon name={item.icon} tone="accentText" />}
              disabled={item.isDisabled}
              onPress={() => onConfirm(item)}
            />
          ))}
        </Card>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  menu: { width: 300, maxWidth: '100%', paddingVertical: SPACING.xs, borderWidth: 1 },
});
