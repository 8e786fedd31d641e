import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo, useRef} from 'react';
import {useIntl} from 'react-intl';

import {Box, Row} from '@veduta/app/components/core';
import {GridColumn, JobTile, SceneTile, TILE_GAP} from '@veduta/app/components/gallery/GalleryTile';
import {MonthHeading} from '@veduta/app/components/gallery/MonthHeading';
import {SmallText} from '@veduta/app/components/text';
import {COLUMN_COUNT, type GalleryRow, listGalleryRows} from '@veduta/app/scenes/rules/galleryRows';
import type {SavedScene, SceneJob} from '@veduta/app/scenes/schemas';
import {GUTTER} from '@veduta/app/theme';
import {splitIntoChunks} from '@veduta/app/utils/splitIntoChunks';

const GRID_PADDING = GUTTER - TILE_GAP / 2;

type SceneRow = GalleryRow<SavedScene>;

// Tiles are keyed by their index in the row, so that the list can recycle them.
function FeaturedRow({scenes: [featuredScene, ...otherScenes]}: Pick<SceneRow, 'scenes'>): ReactElement {
  if (otherScenes.length === 0) {
    return (
      <GridColumn columnSpan={COLUMN_COUNT}>
        <SceneTile scene={featuredScene} size="fullWidth" />
      </GridColumn>
    );
  }
  return (
    <Row align="stretch">
      <GridColumn columnSpan={COLUMN_COUNT - 1}>
        <SceneTile scene={featuredScene} size="featured" />
      </GridColumn>
      <GridColumn>
        {otherScenes.map((scene, index) => (
          <Box key={index}>
            <SceneTile scene={scene} />
          </Box>
        ))}
      </GridColumn>
    </Row>
  );
}

function TileRow({scenes}: Pick<SceneRow, 'scenes'>): ReactElement {
  return (
    <Row align="flex-start">
      {scenes.map((scene, index) => (
        <GridColumn key={index}>
          <SceneTile scene={scene} />
        </GridColumn>
      ))}
    </Row>
  );
}

function JobRow({jobs}: {jobs: SceneJob[]}): ReactElement {
  return (
    <Row paddingTop={TILE_GAP}>
      {jobs.map(job => (
        <GridColumn key={job.id}>
          <JobTile job={job} />
        </GridColumn>
      ))}
    </Row>
  );
}

const ROW_COMPONENTS = {heading: MonthHeading, featured: FeaturedRow, tiles: TileRow};

const getRowKey = (row: SceneRow) => row.key;
const getRowType = (row: SceneRow) => row.type;

function renderRow({item}: {item: SceneRow}): ReactElement {
  const RowComponent = ROW_COMPONENTS[item.type];
  return <RowComponent scenes={item.scenes} />;
}

interface GalleryGridProps {
  jobs: SceneJob[];
  scenes: SavedScene[];
  hasFeaturedRows: boolean;
  /** Edge-to-edge content that scrolls with the grid, above it. */
  children: ReactNode;
}

export function GalleryGrid({jobs, scenes, hasFeaturedRows, children}: GalleryGridProps): ReactElement {
  const intl = useIntl();
  const listRef = useRef<FlashListRef<SceneRow>>(null);
  const rows = useMemo(() => listGalleryRows(scenes, {hasFeaturedRows}), [scenes, hasFeaturedRows]);
  useScrollToTop(listRef);

  const header = (
    <>
      <Box style={{marginHorizontal: -GRID_PADDING}}>{children}</Box>
      {splitIntoChunks(jobs, COLUMN_COUNT).map((rowJobs, index) => (
        <JobRow key={index} jobs={rowJobs} />
      ))}
    </>
  );
  const footer = (
    <Box padding={GUTTER}>
      <SmallText color="textSecondary" align="center">
        {intl.formatMessage({defaultMessage: '{count, plural, one {# scene} other {# scenes}} in all', description: 'The total at the end of the Gallery'}, {count: scenes.length})}
      </SmallText>
    </Box>
  );
  const hasSeveralMonths = rows.length > 0 && rows[0].scenes.length < scenes.length;
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      // New scenes are added at the top, where they must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListFooterComponent={hasSeveralMonths ? footer : null}
      contentContainerStyle={{paddingHorizontal: GRID_PADDING, paddingBottom: TILE_GAP}}
    />
  );
}
