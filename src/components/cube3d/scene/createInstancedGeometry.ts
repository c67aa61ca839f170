import { InstancedBufferAttribute, InstancedBufferGeometry } from 'three';
import type { BufferGeometry } from 'three';

/** `attributes` holds, for each attribute name, one tuple per instance. */
export function createInstancedGeometry(
  template: BufferGeometry,
  attributes: Record<string, readonly (readonly number[])[]>,
): InstancedBufferGeometry {
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(template.index?.clone() ?? null);
  geometry.setAttribute('position', template.getAttribute('position').clone());
  for (const [name, tuples] of Object.entries(attributes)) {
    const values = new Float32Array(tuples.flat());
    geometry.setAttribute(name, new InstancedBufferAttribute(values, tuples[0].length));
    geometry.instanceCount = tuples.length;
  }
  return geometry;
}
