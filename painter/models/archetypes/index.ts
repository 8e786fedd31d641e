export {createBridge, createModeledBridge} from '@veduta/painter/models/archetypes/bridge';
export {createBuilding} from '@veduta/painter/models/archetypes/building';
export {createLighthouse} from '@veduta/painter/models/archetypes/lighthouse';
export {createMountain} from '@veduta/painter/models/archetypes/mountain';
export {createStadium} from '@veduta/painter/models/archetypes/stadium';
export {listPoints} from '@veduta/painter/models/kit';
