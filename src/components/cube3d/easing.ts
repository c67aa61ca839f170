/** Maps progress in [0, 1] to eased progress in [0, 1]. */
export type EasingFunction = (progress: number) => number;

export const easeInOut: EasingFunction = (progress) => (1 - Math.cos(Math.PI * progress)) / 2;

export const easeOut: EasingFunction = (progress) => 1 - (1 - progress) ** 3;
