export interface Device {
  width: number;
  height: number;
  safeAreaInsets: { top: number; bottom: number };
}

export const DEVICES = {
  small: { width: 320, height: 568, safeAreaInsets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, safeAreaInsets: { top: 59, bottom: 34 } },
  tablet: { width: 820, height: 1180, safeAreaInsets: { top: 24, bottom: 20 } },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
