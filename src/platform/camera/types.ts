import type { ImageManipulator } from 'expo-image-manipulator';
import type { ComponentType, Ref } from 'react';
import type { StoreApi } from 'zustand';

import type { CubeSize, Face } from '../../cube/types';
import type { SamplePoint, StillGeometry } from '../../recognition/grid';
import type { Patch } from '../../recognition/sampling';

/** A URI, or a native reference to an image that exists only in memory. */
export type ImageUri = Parameters<typeof ImageManipulator.manipulate>[0];

/** Reads one 9×9 patch per point. Rejects when the image cannot be decoded. */
export type ReadPixels = (uri: ImageUri, points: readonly SamplePoint[]) => Promise<Patch[]>;

export interface Still extends StillGeometry {
  readonly uri: ImageUri;
  /** The phone was held sideways, and did not report to which side. */
  readonly isRotationUncertain: boolean;
  /** Frees the image. */
  release(): void;
}

export interface CameraHandle {
  takePicture(): Promise<Still>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  /** The face that the user is asked to show, and the size of its cube. */
  face: Face;
  size: CubeSize;
  isTorchOn: boolean;
  onReady: () => void;
  /** `missing`: the device has no camera. `failed`: it has one, which did not start. */
  onError: (reason: 'missing' | 'failed') => void;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraService {
  /** Fills its parent with the live picture, centred and cropped. It stops when unmounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Phones cannot be asked beforehand, so this is true until a preview finds no camera. */
  availability: StoreApi<{ isAvailable: boolean }>;
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the system still offers one. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}
