import type {ReactElement} from 'react';

import {ListRow, ListSection} from '@veduta/app/components/content';
import {SceneThumbnail} from '@veduta/app/components/scenes/SceneThumbnail';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface RecapSceneListProps {
  scenes: SavedScene[];
}

/** Replaces the calendar for scenes that no range describes: "On this day", and a selection from the Gallery. */
export function RecapSceneList({scenes}: RecapSceneListProps): ReactElement {
  const {formatDate, formatTemperature} = useFormatter();
  return (
    <ListSection>
      {scenes.map(scene => (
        <ListRow
          key={scene.id}
          leading={<SceneThumbnail scene={scene} size={48} />}
          title={scene.place.name}
          subtitle={formatDate(scene.createdAt, 'full')}
          value={formatTemperature(scene.weather.temp)}
        />
      ))}
    </ListSection>
  );
}
