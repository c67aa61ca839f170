import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';

import { useSettingsStore } from '../stores/context';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Returns `playHaptic`, which follows the vibration setting. */
export function useHaptics() {
  const isVibrationEnabled = useSettingsStore(({ settings }) => settings.isVibrationEnabled);
  return useCallback(
    (effect: keyof typeof EFFECTS) => {
      if (isVibrationEnabled) void EFFECTS[effect]();
    },
    [isVibrationEnabled],
  );
}
