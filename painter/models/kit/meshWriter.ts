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

/** A transform in column-major typed arrays, which are several times faster to read than its nested tuples. */
interface Matrices {
  position: Float64Array;
  normal: Float64Array;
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
  private packedNormal = 0;
  private packedColor = 0;
  private packedFloodlight = 0;
  private packedTags = 0;
  private readonly matrices: Matrices = {position: new Float64Array(12), normal: new Float64Array(9)};
  private matrixSource: Transform | null = null;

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

  /** Sets the local normal, of any length, of the points that follow. */
  setNormal(localX: number, localY: number, localZ: number): void {
    const matrix = this.getMatrices().normal;
    const x = matrix[0] * localX + matrix[3] * localY + matrix[6] * localZ;
    const y = matrix[1] * localX + matrix[4] * localY + matrix[7] * localZ;
    const z = matrix[2] * localX + matrix[5] * localY + matrix[8] * localZ;
    const byteScale = 127 / Math.sqrt(x * x + y * y + z * z);
    this.packedNormal = packBytes(Math.round(x * byteScale), Math.round(y * byteScale), Math.round(z * byteScale), 0);
  }

  /** Appends a vertex in local coordinates, with the current normal. This is the hot path, so it allocates nothing. */
  addPoint(x: number, y: number, z: number): void {
    if (this.vertexCount === this.tags.length) this.growVertexArrays();
    const matrix = this.getMatrices().position;
    const index = this.vertexCount++;
    this.positions[index * 3] = matrix[0] * x + matrix[3] * y + matrix[6] * z + matrix[9];
    this.positions[index * 3 + 1] = matrix[1] * x + matrix[4] * y + matrix[7] * z + matrix[10];
    this.positions[index * 3 + 2] = matrix[2] * x + matrix[5] * y + matrix[8] * z + matrix[11];
    this.normals[index] = this.packedNormal;
    this.colors[index] = this.packedColor;
    this.floodlights[index] = this.packedFloodlight;
    this.tags[index] = this.packedTags;
  }

  addVertex(point: Point3, normal: Point3): void {
    this.setNormal(normal[0], normal[1], normal[2]);
    this.addPoint(point[0], point[1], point[2]);
  }

  /** Appends a triangle whose vertices are counter-clockwise in local coordinates. */
  addTriangle(first: number, second: number, third: number): void {
    if (this.indexCount === this.indices.length) this.indices = copyInto(new Uint32Array(this.indexCount * 2), this.indices);
    const {isMirrored} = this.transform;
    this.indices[this.indexCount++] = first;
    this.indices[this.indexCount++] = isMirrored ? third : second;
    this.indices[this.indexCount++] = isMirrored ? second : third;
  }

  /** Joins the last four vertices, which are counter-clockwise. */
  closeQuad(): void {
    const first = this.vertexCount - 4;
    this.addTriangle(first, first + 1, first + 2);
    this.addTriangle(first, first + 2, first + 3);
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

  private getMatrices(): Matrices {
    if (this.matrixSource !== this.transform) this.loadMatrices();
    return this.matrices;
  }

  private loadMatrices(): void {
    const {origin, axes, normalAxes} = this.transform;
    const {position, normal} = this.matrices;
    // Most frames only move, and share the axes of their parent.
    const columnCount = axes === this.matrixSource?.axes ? 0 : 3;
    for (let row = 0; row < 3; row++) {
      position[9 + row] = origin[row];
      for (let column = 0; column < columnCount; column++) {
        position[column * 3 + row] = axes[column][row];
        normal[column * 3 + row] = normalAxes[column][row];
      }
    }
    this.matrixSource = this.transform;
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
