export const WHOLE_STATE_DEPTH = 6;
export const PAIRING_RADII = [0, 1, 2, 3, 4, 5, 6, 7, 7, 8, 8, 8, 8, 8];
export const CENTRE_RADII = [5, 5, 5, 5, 5, 5, 6, 7, 8, 10, 10, 10, 10, 10];
