import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '../cube/types';
import { useSettingsStore } from '../stores/context';
import { hasBlackStickers } from '../stores/palette';

/** Returns `getColourName`, which gives the lower-case name, and "black" when that replaces white. */
export function useColourName() {
  const { t } = useTranslation();
  const isWhiteReplaced = useSettingsStore(({ settings }) => hasBlackStickers(settings.palette));
  return useCallback(
    (colour: Colour) => t(`colours.${colour === 'W' && isWhiteReplaced ? 'black' : colour}`),
    [t, isWhiteReplaced],
  );
}
