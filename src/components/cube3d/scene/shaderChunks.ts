import { Color, LinearSRGBColorSpace, Matrix3, Vector2, Vector3 } from 'three';

/** The shaders write colours unchanged, so this keeps the sRGB channel values unconverted. */
export function parseRawColour(hexColour: string): Color {
  return new Color().setStyle(hexColour, LinearSRGBColorSpace);
}

export function createTurnUniforms() {
  return {
    turnAxis: { value: new Vector3() },
    /** The cubies whose coordinate along `turnAxis` is within these bounds are turning. */
    turnBounds: { value: new Vector2() },
    turnMatrix: { value: new Matrix3() },
  };
}

export type TurnUniforms = ReturnType<typeof createTurnUniforms>;

export const TURN_CHUNK = /* glsl */ `
  uniform vec3 turnAxis;
  uniform vec2 turnBounds;
  uniform mat3 turnMatrix;

  mat3 getCubieRotation(vec3 cubieCentre) {
    float coordinate = dot(cubieCentre, turnAxis);
    return coordinate > turnBounds.x && coordinate < turnBounds.y ? turnMatrix : mat3(1.0);
  }
`;

/**
 * expo-gl has no multisampling on Android. So every shape is a signed distance (negative inside),
 * and `getCoverage` fades its edge over one pixel.
 */
export const DISTANCE_CHUNK = /* glsl */ `
  float getCoverage(float signedDistance) {
    float pixelWidth = length(vec2(dFdx(signedDistance), dFdy(signedDistance)));
    return clamp(0.5 - signedDistance / max(pixelWidth, 1e-5), 0.0, 1.0);
  }

  float measureSegment(vec2 point, vec2 start, vec2 end) {
    vec2 offset = point - start;
    vec2 span = end - start;
    return length(offset - span * clamp(dot(offset, span) / dot(span, span), 0.0, 1.0));
  }

  float measureRoundedBox(vec2 point, vec2 halfSize, float radius) {
    vec2 excess = abs(point) - halfSize + radius;
    return length(max(excess, 0.0)) + min(max(excess.x, excess.y), 0.0) - radius;
  }
`;
