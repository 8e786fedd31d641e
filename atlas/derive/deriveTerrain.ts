import {readSourcePlaces} from '@veduta/atlas/build/readSourcePlaces';
import {writeTable} from '@veduta/atlas/build/tables';
import {formatTerrain} from '@veduta/atlas/build/terrain';
import {readArguments} from '@veduta/atlas/derive/commandLine';
import {loadReliefClassifier} from '@veduta/atlas/derive/relief';
import {loadWaterClassifier} from '@veduta/atlas/derive/water';

const [shapefileDirectory, elevationGridPath] = readArguments(['shapefile directory', 'elevation grid']);
const places = readSourcePlaces();
const classifyWater = await loadWaterClassifier(shapefileDirectory);
const classifyRelief = loadReliefClassifier(elevationGridPath, places);

const rows = places
  .map(place => ({id: place.id, terrain: formatTerrain({...classifyWater(place), relief: classifyRelief(place)})}))
  .filter(row => row.terrain !== 'flat')
  // Runs of equal terrain compress well.
  .sort((first, second) => (first.terrain + first.id < second.terrain + second.id ? -1 : 1));
writeTable('terrain.tsv.gz', rows);
