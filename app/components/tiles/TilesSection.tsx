import type {ReactElement} from 'react';

import {Row} from '@veduta/app/components/core';
import {HumidityTile, PressureTile, VisibilityTile, WindTile} from '@veduta/app/components/tiles/airTiles';
import {MoonTile, UvTile} from '@veduta/app/components/tiles/skyTiles';
import type {TileSubject} from '@veduta/app/components/tiles/Tile';
import {GUTTER} from '@veduta/app/theme';

/** A tile whose value is unknown is left out. */
export function TilesSection(subject: TileSubject): ReactElement {
  return (
    <Row wrap align="stretch" gap={8} padding={GUTTER} background="surface">
      {subject.forecast.conditionsSource !== 'outdated' && (
        <>
          <WindTile {...subject} />
          <UvTile {...subject} />
          <HumidityTile {...subject} />
          <PressureTile {...subject} />
          <VisibilityTile {...subject} />
        </>
      )}
      <MoonTile {...subject} />
    </Row>
  );
}
