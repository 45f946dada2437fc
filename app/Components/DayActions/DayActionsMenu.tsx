import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@Contexts/DialogContext';
import type { IsoDate } from '@Types/Records';

import { IconButton } from '../Controls/IconButton';
import { type MenuItem, PopoverMenu } from '../Overlay/PopoverMenu';
import { useDayActions } from './useDayActions';

export function DayActionsMenu({ date }: { date: IsoDate }): ReactNode {
  const anchor = useRef<View>(null);
  const { openDialog } = useDialogs();
  const items = useDayActions(date);

  async function openMenu(): Promise<void> {
    const item = await openDialog<MenuItem>((props) => (
      <PopoverMenu anchor={anchor} items={items} {...props} />
    ));
    await item?.onSelect();
  }

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      <IconButton
        icon="ellipsis-horizontal"
        label="Day actions"
        isFilled={false}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the done toggles of the cards below.
  anchor: { marginRight: 4 },
});
