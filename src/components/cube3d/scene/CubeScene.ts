import { BufferGeometry, Group, MathUtils, Matrix4, Mesh, PerspectiveCamera } from 'three';
import type { Material } from 'three';
import { shallow } from 'zustand/shallow';

import { createArrowGeometry, createArrowMaterial } from './arrowMesh';
import { createBodyGeometry, createBodyMaterial } from './bodyMesh';
import { createTurnUniforms } from './shaderChunks';
import { createStickerGeometry, createStickerMaterial } from './stickerMesh';
import type { StickerStyle } from './stickerMesh';
import { CAMERA_DISTANCE, getFocalLength } from '../camera';
import type { Projection } from '../camera';
import type { CubeFrame } from '../CubeController';
import { getAxisVector } from '../layerRotation';

/** In cube widths. A tight depth range makes the most of Android's 16-bit depth buffer. */
const DEPTH_MARGIN = 1;

function createMesh(name: string, material: Material, renderOrder: number) {
  const mesh = new Mesh(new BufferGeometry(), material);
  // three computes the bounds from one instance, which says nothing about the others.
  return Object.assign(mesh, { name, renderOrder, frustumCulled: false });
}

function replaceGeometry(mesh: Mesh, geometry: BufferGeometry): void {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
}

/** The three objects of one cube: the body, the stickers and the arrow, in one draw call each. */
export class CubeScene {
  readonly root = new Group();
  readonly camera = new PerspectiveCamera();
  private readonly turnUniforms = createTurnUniforms();
  private readonly body = createMesh('body', createBodyMaterial(this.turnUniforms), 0);
  private readonly stickers = createMesh('stickers', createStickerMaterial(this.turnUniforms), 1);
  private readonly arrow = createMesh('arrow', createArrowMaterial(), 2);
  private previous: { frame: CubeFrame; style: StickerStyle } | null = null;

  constructor() {
    this.root.add(this.body, this.stickers, this.arrow);
    this.camera.position.z = CAMERA_DISTANCE;
    this.camera.near = CAMERA_DISTANCE - DEPTH_MARGIN;
    this.camera.far = CAMERA_DISTANCE + DEPTH_MARGIN;
  }

  applyFrame(frame: CubeFrame, style: StickerStyle): void {
    const { stickers, arrowMove, projection } = frame;
    const previousFrame = this.previous?.frame;

    if (stickers.size !== previousFrame?.stickers.size) {
      replaceGeometry(this.body, createBodyGeometry(stickers.size));
    }
    if (stickers !== previousFrame?.stickers || style !== this.previous?.style) {
      replaceGeometry(this.stickers, createStickerGeometry(stickers, style));
    }
    const isArrowOutdated =
      arrowMove !== previousFrame?.arrowMove || !shallow(projection, previousFrame.projection);
    if (arrowMove !== null && isArrowOutdated) {
      replaceGeometry(this.arrow, createArrowGeometry(arrowMove, projection));
    }
    this.arrow.visible = arrowMove !== null;
    this.applyRotation(frame);
    this.applyProjection(projection);
    this.previous = { frame, style };
  }

  dispose(): void {
    for (const { geometry, material } of [this.body, this.stickers, this.arrow]) {
      geometry.dispose();
      material.dispose();
    }
  }

  private applyRotation({ rotation, stickers }: CubeFrame): void {
    const { turnAxis, turnBounds, turnMatrix } = this.turnUniforms;
    if (rotation === null) {
      turnMatrix.value.identity();
      return;
    }
    const { axis, layers, angle } = rotation;
    const lowerBound = layers[0] - stickers.size / 2;
    turnAxis.value = getAxisVector(axis);
    turnBounds.value.set(lowerBound, lowerBound + layers.length);
    turnMatrix.value.setFromMatrix4(new Matrix4().makeRotationAxis(turnAxis.value, angle));
  }

  private applyProjection(projection: Projection): void {
    const { size, orientation, viewport } = projection;
    this.root.quaternion.copy(orientation);
    this.root.scale.setScalar(1 / size);
    const halfAngle = Math.atan(viewport.height / 2 / getFocalLength(projection));
    this.camera.fov = MathUtils.radToDeg(2 * halfAngle);
    this.camera.aspect = viewport.width / viewport.height;
    this.camera.updateProjectionMatrix();
  }
}
