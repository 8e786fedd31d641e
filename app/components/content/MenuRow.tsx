import type {ReactElement} from 'react';

import {type ChoiceProps, toMenuItems} from '@veduta/app/components/content/choice';
import {ListRow} from '@veduta/app/components/content/ListRow';
import {Icon, type IconName, Row} from '@veduta/app/components/core';
import type {MenuProps} from '@veduta/app/components/platform/PhoneMenu';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {BodyText} from '@veduta/app/components/text';
import {GUTTER, ICON_SIZES, MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';

interface MenuRowProps<Value> extends ChoiceProps<Value>, Pick<MenuProps, 'note'> {
  icon?: IconName;
}

/** A row whose value opens the platform's menu of options. */
export function MenuRow<Value>({label, icon, note, options, selectedValue, onSelect}: MenuRowProps<Value>): ReactElement {
  const {Menu} = usePlatformControls();
  const selectedLabel = options.find(option => option.value === selectedValue)?.label ?? '';
  const items = toMenuItems({options, selectedValue, onSelect});
  const menu = (
    <Menu label={`${label}, ${selectedLabel}`} note={note} items={items}>
      <Row gap={8} minHeight={MIN_TARGET_SIZE} style={{paddingLeft: GUTTER}}>
        <BodyText color="accent" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {selectedLabel}
        </BodyText>
        <Icon name="chevron-expand" color="accent" size={ICON_SIZES.chip} />
      </Row>
    </Menu>
  );
  return <ListRow title={label} icon={icon} trailing={menu} />;
}
