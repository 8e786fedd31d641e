import {type MenuAction, MenuView, type NativeActionEvent} from '@expo/ui/community/menu';
import {type ReactElement, type ReactNode, useCallback} from 'react';

import {Box} from '@veduta/app/components/core';
import {useTheme} from '@veduta/app/theme';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  /** Set it, to true or false, when the item is one option of a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** The name of an SF Symbol. Android omits it. */
  symbol?: MenuAction['image'];
}

export interface MenuProps {
  /** What a screen reader calls the trigger. */
  label: string;
  /** A remark above the items. Android omits it. */
  note?: string;
  items: MenuItem[];
  /** The trigger. It must size itself and must not handle presses. */
  children: ReactNode;
}

function toMenuAction({label, isSelected, isDestructive, symbol}: MenuItem, index: number): MenuAction {
  const action = {id: String(index), title: label, image: symbol, attributes: {destructive: isDestructive}};
  return isSelected === undefined ? action : {...action, state: isSelected ? 'on' : 'off'};
}

export function PhoneMenu({label, note, items, children}: MenuProps): ReactElement {
  const {colorScheme} = useTheme();
  const selectItem = useCallback(({nativeEvent}: NativeActionEvent) => items[Number(nativeEvent.event)].onSelect(), [items]);
  return (
    <MenuView title={note} actions={items.map(toMenuAction)} onPressAction={selectItem} colorScheme={colorScheme}>
      <Box accessible role="button" aria-label={label}>
        {children}
      </Box>
    </MenuView>
  );
}
