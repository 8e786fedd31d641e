import {type ReactElement, useCallback, useRef, useState} from 'react';
import {Modal, ScrollView, StyleSheet, type View, type ViewStyle} from 'react-native';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import type {MenuItem, MenuProps} from '@veduta/app/components/platform/PhoneMenu';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {GUTTER, ICON_SIZES, MIN_TARGET_SIZE, SHADOWS, useTheme} from '@veduta/app/theme';

const MENU_WIDTH = 240;
const SCREEN_MARGIN = 8;

/** In the app's points, which the desktop frame scales. */
interface Anchor {
  right: number;
  bottom: number;
  screenHeight: number;
}

function measureAnchor(trigger: HTMLElement): Anchor {
  const screen = document.getElementById('root')!;
  const screenRect = screen.getBoundingClientRect();
  const scale = screenRect.width / screen.offsetWidth;
  const {right, bottom} = trigger.getBoundingClientRect();
  return {right: (right - screenRect.left) / scale, bottom: (bottom - screenRect.top) / scale, screenHeight: screen.offsetHeight};
}

function getMenuPosition({right, bottom, screenHeight}: Anchor, menuHeight: number): ViewStyle {
  return {
    position: 'absolute',
    maxHeight: screenHeight - 2 * SCREEN_MARGIN,
    left: Math.max(SCREEN_MARGIN, right - MENU_WIDTH),
    top: Math.min(bottom, screenHeight - menuHeight - SCREEN_MARGIN),
  };
}

function ItemRow({item: {label, isSelected, isDestructive, onSelect}, onClose}: {item: MenuItem; onClose: () => void}): ReactElement {
  const selectItem = useCallback(() => {
    onClose();
    onSelect();
  }, [onClose, onSelect]);
  const isOption = isSelected !== undefined;
  return (
    <Touchable label={label} role={isOption ? 'radio' : 'button'} aria-checked={isSelected} onPress={selectItem}>
      <Row gap={10} minHeight={MIN_TARGET_SIZE} paddingX={GUTTER}>
        {isOption && <Icon name="checkmark" size={ICON_SIZES.button} color={isSelected ? 'text' : 'transparent'} />}
        <BodyText color={isDestructive ? 'danger' : 'text'} flex={1}>
          {label}
        </BodyText>
      </Row>
    </Touchable>
  );
}

export function BrowserMenu({label, note, items, children}: MenuProps): ReactElement {
  const {colors} = useTheme();
  const triggerRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const [menuSize, handleLayout] = useLayoutSize();
  const openMenu = useCallback(() => setAnchor(measureAnchor(triggerRef.current as unknown as HTMLElement)), []);
  const closeMenu = useCallback(() => setAnchor(null), []);

  return (
    <Box ref={triggerRef}>
      <Touchable label={label} aria-expanded={anchor !== null} onPress={openMenu}>
        {children}
      </Touchable>
      {anchor && (
        <Modal transparent onRequestClose={closeMenu} aria-label={label}>
          <Box onPointerUp={closeMenu} style={StyleSheet.absoluteFill} />
          <Box
            width={MENU_WIDTH}
            paddingY={6}
            radius="sheet"
            background="surface"
            onLayout={handleLayout}
            style={[getMenuPosition(anchor, menuSize.height), {borderWidth: 1, borderColor: colors.divider, boxShadow: SHADOWS.card}]}>
            {note !== undefined && (
              <Box paddingX={GUTTER} paddingY={6}>
                <CaptionText color="textSecondary">{note}</CaptionText>
              </Box>
            )}
            <ScrollView>
              {items.map(item => (
                <ItemRow key={item.label} item={item} onClose={closeMenu} />
              ))}
            </ScrollView>
          </Box>
        </Modal>
      )}
    </Box>
  );
}
