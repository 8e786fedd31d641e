import {createContext} from 'react';

import type {Selection} from '@veduta/app/hooks/useSelection';
import type {GalleryFilter} from '@veduta/app/scenes/rules/gallery';

interface GalleryState extends Pick<Selection, 'selectedIds' | 'setSelected'> {
  filter: GalleryFilter;
}

/** Reaches the tiles and headings, which the list does not render again when only this state changes. */
export const GalleryContext = createContext<GalleryState>({filter: {}, selectedIds: null, setSelected: () => undefined});
