import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  /** Also starts selection mode. */
  setSelected: (ids: string[], isSelected: boolean) => void;
  endSelection: () => void;
}

/** The selection mode of a list. Android's back gesture ends it. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<Selection['selectedIds']>(null);
  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      ids.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);

  const handlesBackPress = selectedIds !== null && Platform.OS === 'android';
  useFocusEffect(
    useCallback(() => {
      if (!handlesBackPress) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [handlesBackPress, endSelection]),
  );

  return {selectedIds, startSelection, setSelected, endSelection};
}
