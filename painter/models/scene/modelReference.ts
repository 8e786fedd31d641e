import {z} from 'zod';

import {HOUSE_KIT_IDS} from '@veduta/atlas/listedCity';
import {type FixtureId, FIXTURES} from '@veduta/painter/models/ground/fixtures/registry';
import {colorSchema} from '@veduta/painter/models/ground/groundSchema';
import {type StructureId, STRUCTURES} from '@veduta/painter/models/ground/structures/registry';
import {houseDesignSchema} from '@veduta/painter/models/houses/houseDesign';
import {TOWN_SIZES} from '@veduta/painter/models/houses/houseKit';
import {FOLIAGE_STATES} from '@veduta/painter/models/kit';
import {PROP_IDS} from '@veduta/painter/models/life/registry';
import {CROPS} from '@veduta/painter/models/nature/planting';
import {TREE_SPECIES} from '@veduta/painter/models/nature/trees';
import {type CutoutId, CUTOUTS} from '@veduta/painter/models/paper/registry';
import {sheetSchema} from '@veduta/painter/models/paper/sheets';
import {stripSchema} from '@veduta/painter/models/paper/strips';

const kitSchema = z.enum(HOUSE_KIT_IDS);
const lengthSchema = z.number().nonnegative();

/** Names a model and the parameters that it is built with. */
export const modelReferenceSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('landmark'), id: z.string(), spanLength: lengthSchema.optional(), hasRamps: z.boolean().optional()}),
  z.object({type: z.literal('centrepiece'), kit: kitSchema, id: z.string(), isRelease1: z.boolean().optional()}),
  z.object({
    type: z.literal('house'),
    kit: kitSchema,
    width: lengthSchema,
    depth: lengthSchema,
    storeys: z.int().positive(),
    isCorner: z.boolean(),
    hasShop: z.boolean(),
    townSize: z.enum(TOWN_SIZES),
    /** A composer leaves this to `addHouseDesigns`. */
    design: houseDesignSchema.optional(),
  }),
  z.object({type: z.literal('tree'), species: z.enum(TREE_SPECIES), foliage: z.enum(FOLIAGE_STATES), radius: lengthSchema}),
  z.object({type: z.literal('grove'), species: z.enum(TREE_SPECIES), foliage: z.enum(FOLIAGE_STATES), radius: lengthSchema, treeCount: z.int().positive()}),
  z.object({type: z.literal('cityBlock'), kit: kitSchema, width: lengthSchema, depth: lengthSchema, storeys: z.int().positive()}),
  z.object({type: z.literal('field'), crop: z.enum(CROPS), width: lengthSchema, depth: lengthSchema}),
  z.object({type: z.literal('prop'), id: z.enum(PROP_IDS), wakeLength: lengthSchema.optional()}),
  z.object({type: z.literal('fixture'), id: z.enum(Object.keys(FIXTURES) as FixtureId[])}),
  z.object({
    type: z.literal('structure'),
    id: z.enum(Object.keys(STRUCTURES) as StructureId[]),
    width: lengthSchema,
    height: lengthSchema,
    depth: lengthSchema,
    color: colorSchema,
  }),
  z.object({type: z.literal('islet'), radius: lengthSchema, color: colorSchema, species: z.enum(TREE_SPECIES), foliage: z.enum(FOLIAGE_STATES)}),
  sheetSchema.extend({type: z.literal('sheet')}),
  stripSchema.extend({type: z.literal('strip')}),
  z.object({type: z.literal('paperTree'), species: z.enum(TREE_SPECIES), foliage: z.enum(FOLIAGE_STATES), radius: lengthSchema}),
  z.object({
    type: z.literal('cutout'),
    id: z.enum(Object.keys(CUTOUTS) as CutoutId[]),
    width: lengthSchema,
    height: lengthSchema,
    color: colorSchema,
    isMirrored: z.boolean().optional(),
  }),
]);
export type ModelReference = z.infer<typeof modelReferenceSchema>;
