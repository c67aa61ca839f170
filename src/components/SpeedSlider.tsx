import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_ANIM_SECONDS, MIN_ANIM_SECONDS } from '../stores/types';
import { colours, sizes } from '../theme';

type Props = { animSeconds: number; onChange: (animSeconds: number) => void };

const STEPS_PER_SECOND = 10;

/** Selects the duration of one quarter turn. It fills the free width of a row. */
export function SpeedSlider({ animSeconds, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Slider
      accessibilityLabel={t('common.speed')}
      accessibilityValue={{ text: t('common.secondsPerMove', { seconds: animSeconds }) }}
      minimumValue={MIN_ANIM_SECONDS}
      maximumValue={MAX_ANIM_SECONDS}
      step={1 / STEPS_PER_SECOND}
      value={animSeconds}
      // The native sliders report single-precision values such as 0.699999988.
      onValueChange={(value) => onChange(Math.round(value * STEPS_PER_SECOND) / STEPS_PER_SECOND)}
      tapToSeek
      minimumTrackTintColor={colours.accent}
      maximumTrackTintColor={colours.fillStrong}
      thumbTintColor={colours.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
