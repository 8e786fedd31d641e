import type {Color} from '@veduta/painter/models/kit/color';
import type {LevelOfDetail} from '@veduta/painter/models/kit/detail';
import {adaptGrass, type Environment} from '@veduta/painter/models/kit/environment';
import {FLOODLIT_MATERIALS, MATERIAL_IDS, type Surface} from '@veduta/painter/models/kit/materials';
import {clamp} from '@veduta/painter/models/kit/math';
import type {MeshArrays} from '@veduta/painter/models/kit/mesh';
import {applyBasis, IDENTITY_TRANSFORM, type Transform} from '@veduta/painter/models/kit/transform';
import {getDotProduct, getLength, type Point3} from '@veduta/painter/models/kit/vector';

const INITIAL_VERTEX_CAPACITY = 1024;
/** The cosine below which a face counts as edge-on to the camera. */
const EDGE_ON_COSINE = 0.001;

/** What every vertex of the current object carries. */
export interface ObjectTags {
  id: number;
  kindId: number;
  floodlight: Color;
  /** Set for a building, whose grass follows the season. The layout colors the ground itself. */
  environment?: Environment;
}

/** Packs four bytes so that they lie in this order in little-endian memory. */
function packBytes(first: number, second: number, third: number, fourth: number): number {
  return (first & 255) | ((second & 255) << 8) | ((third & 255) << 16) | (fourth << 24);
}

function packColor(color: Color, alphaByte: number): number {
  return packBytes(color >> 16, color >> 8, color, alphaByte);
}

function copyInto<Values extends Float32Array | Int32Array | Uint32Array>(target: Values, source: Values): Values {
  target.set(source);
  return target;
}

/** Appends transformed vertices and triangles to typed arrays that double when full. */
export class MeshWriter {
  transform: Transform = IDENTITY_TRANSFORM;
  object: ObjectTags = {id: 0, kindId: 0, floodlight: 0};
  /** While set, faces that the camera cannot see are left out. */
  dropsBackFaces = false;
  vertexCount = 0;
  indexCount = 0;

  private positions = new Float32Array(INITIAL_VERTEX_CAPACITY * 3);
  private normals = new Int32Array(INITIAL_VERTEX_CAPACITY);
  private colors = new Int32Array(INITIAL_VERTEX_CAPACITY);
  private floodlights = new Int32Array(INITIAL_VERTEX_CAPACITY);
  private tags = new Int32Array(INITIAL_VERTEX_CAPACITY);
  private indices = new Uint32Array(INITIAL_VERTEX_CAPACITY * 3);
  private packedColor = 0;
  private packedFloodlight = 0;
  private packedTags = 0;

  /** `viewDirection` points towards the camera. It is null for a mesh that is seen from every side. */
  constructor(
    public detail: LevelOfDetail,
    public viewDirection: Point3 | null,
  ) {}

  /** View units per local unit. */
  get viewScale(): number {
    return this.transform.scale * this.detail.magnification;
  }

  /** Sets the surface of the vertices that follow. */
  setSurface(surface: Surface): void {
    const {id, kindId, environment} = this.object;
    const {color, material, emission = 0, floodlight} = environment ? adaptGrass(surface, environment) : surface;
    this.packedColor = packColor(color, Math.round(clamp(emission, 0, 1) * 255));
    this.packedFloodlight = packColor(floodlight ?? (FLOODLIT_MATERIALS.has(material) ? this.object.floodlight : 0), 0);
    this.packedTags = packBytes(MATERIAL_IDS[material], kindId, id, id >> 8);
  }

  /** Replaces only the color of the current surface. */
  setColor(color: Color): void {
    this.packedColor = packColor(color, this.packedColor >>> 24);
  }

  /** Tells whether the camera can see a face with this local normal. A negative `minCosine` also admits faces that are turned slightly away. */
  isFacingCamera(normal: Point3, minCosine = EDGE_ON_COSINE): boolean {
    if (!this.viewDirection) return true;
    const sceneNormal = applyBasis(this.transform.normalAxes, normal[0], normal[1], normal[2]);
    return getDotProduct(sceneNormal, this.viewDirection) > minCosine * getLength(sceneNormal);
  }

  isFaceDropped(normal: Point3): boolean {
    if (!this.dropsBackFaces || this.isFacingCamera(normal)) return false;
    return !this.detail.hasUndersides || applyBasis(this.transform.normalAxes, ...normal)[1] >= 0;
  }

  /** Appends a vertex in local coordinates. `normal` may have any length. This is the hot path, so it allocates nothing. */
  addVertex(point: Point3, normal: Point3): void {
    if (this.vertexCount === this.tags.length) this.growVertexArrays();
    const {origin, axes, normalAxes} = this.transform;
    const index = this.vertexCount++;
    for (let axis = 0; axis < 3; axis++) {
      this.positions[index * 3 + axis] = origin[axis] + axes[0][axis] * point[0] + axes[1][axis] * point[1] + axes[2][axis] * point[2];
    }
    const x = normalAxes[0][0] * normal[0] + normalAxes[1][0] * normal[1] + normalAxes[2][0] * normal[2];
    const y = normalAxes[0][1] * normal[0] + normalAxes[1][1] * normal[1] + normalAxes[2][1] * normal[2];
    const z = normalAxes[0][2] * normal[0] + normalAxes[1][2] * normal[1] + normalAxes[2][2] * normal[2];
    const byteScale = 127 / Math.sqrt(x * x + y * y + z * z);
    this.normals[index] = packBytes(Math.round(x * byteScale), Math.round(y * byteScale), Math.round(z * byteScale), 0);
    this.colors[index] = this.packedColor;
    this.floodlights[index] = this.packedFloodlight;
    this.tags[index] = this.packedTags;
  }

  /** Appends a triangle whose vertices are counter-clockwise in local coordinates. */
  addTriangle(first: number, second: number, third: number): void {
    if (this.indexCount === this.indices.length) this.indices = copyInto(new Uint32Array(this.indexCount * 2), this.indices);
    const {isMirrored} = this.transform;
    this.indices[this.indexCount++] = first;
    this.indices[this.indexCount++] = isMirrored ? third : second;
    this.indices[this.indexCount++] = isMirrored ? second : third;
  }

  /** Returns the scene position of a written vertex. */
  getPosition(vertex: number): Point3 {
    return [this.positions[vertex * 3], this.positions[vertex * 3 + 1], this.positions[vertex * 3 + 2]];
  }

  /** Returns views of the written data, without copying it. */
  toArrays(): MeshArrays {
    const byteCount = this.vertexCount * 4;
    return {
      positions: this.positions.subarray(0, this.vertexCount * 3),
      normals: new Int8Array(this.normals.buffer, 0, byteCount),
      colors: new Uint8Array(this.colors.buffer, 0, byteCount),
      floodlights: new Uint8Array(this.floodlights.buffer, 0, byteCount),
      tags: new Uint8Array(this.tags.buffer, 0, byteCount),
      indices: this.indices.subarray(0, this.indexCount),
    };
  }

  private growVertexArrays(): void {
    const capacity = this.vertexCount * 2;
    this.positions = copyInto(new Float32Array(capacity * 3), this.positions);
    this.normals = copyInto(new Int32Array(capacity), this.normals);
    this.colors = copyInto(new Int32Array(capacity), this.colors);
    this.floodlights = copyInto(new Int32Array(capacity), this.floodlights);
    this.tags = copyInto(new Int32Array(capacity), this.tags);
  }
}
