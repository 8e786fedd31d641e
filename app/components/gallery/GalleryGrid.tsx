import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, type ReactElement, type ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {JobTile, SceneTile, TILE_GAP} from '@veduta/app/components/gallery/GalleryTile';
import type {SavedScene, SceneJob} from '@veduta/app/scenes/schemas';
import {GUTTER} from '@veduta/app/theme';

const COLUMN_COUNT = 3;
const GRID_PADDING = GUTTER - TILE_GAP / 2;

type GalleryItem = SceneJob | SavedScene;

const isJob = (item: GalleryItem) => 'status' in item;
const getItemType = (item: GalleryItem) => (isJob(item) ? 'job' : 'scene');
// A scene that has just finished is briefly both a job and a record.
const getItemKey = (item: GalleryItem) => `${getItemType(item)}-${item.id}`;
const renderItem = ({item}: {item: GalleryItem}) => (isJob(item) ? <JobTile job={item} /> : <SceneTile scene={item} />);

interface GalleryGridProps {
  jobs: SceneJob[];
  scenes: SavedScene[];
  /** Edge-to-edge content that scrolls with the grid, above it. */
  children: ReactNode;
}

export function GalleryGrid({jobs, scenes, children}: GalleryGridProps): ReactElement {
  const listRef = useRef<FlashListRef<GalleryItem>>(null);
  const items = useMemo(() => [...jobs, ...scenes], [jobs, scenes]);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={COLUMN_COUNT}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // New scenes are added at the top, where they must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={<Box style={{marginHorizontal: -GRID_PADDING}}>{children}</Box>}
      contentContainerStyle={{paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING}}
    />
  );
}
