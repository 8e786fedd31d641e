import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useLayoutEffect} from 'react';

import {Box, Row, Separator} from '@veduta/app/components/core';
import {DeleteSelectionAction} from '@veduta/app/components/gallery/selection/DeleteSelectionAction';
import {FavoriteSelectionAction} from '@veduta/app/components/gallery/selection/FavoriteSelectionAction';
import {RecapSelectionAction} from '@veduta/app/components/gallery/selection/RecapSelectionAction';
import {SaveSelectionAction} from '@veduta/app/components/gallery/selection/SaveSelectionAction';
import type {SelectionActionProps} from '@veduta/app/components/gallery/selection/SelectionAction';
import {useTabBarStyle} from '@veduta/app/hooks/useTabBarStyle';
import type {TabParams} from '@veduta/app/routes';

interface SelectionBarProps extends SelectionActionProps {
  onDeselect: (sceneIds: string[]) => void;
}

/** The actions on the selected scenes. It replaces the tab bar while it is mounted. */
export function SelectionBar({scenes, onDone, onDeselect}: SelectionBarProps): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const tabBarStyle = useTabBarStyle();
  useLayoutEffect(() => {
    navigation.setOptions({tabBarStyle: {display: 'none'}});
    return () => navigation.setOptions({tabBarStyle});
  }, [navigation, tabBarStyle]);

  return (
    <Box minHeight={tabBarStyle.height} paddingBottom={tabBarStyle.paddingBottom}>
      <Separator />
      <Row align="flex-start">
        <SaveSelectionAction scenes={scenes} onDone={onDone} onDeselect={onDeselect} />
        <FavoriteSelectionAction scenes={scenes} onDone={onDone} />
        <RecapSelectionAction scenes={scenes} />
        <DeleteSelectionAction scenes={scenes} onDone={onDone} />
      </Row>
    </Box>
  );
}
