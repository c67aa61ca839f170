import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../components/Touchable';
import { colours, radii, sizes, spacing } from '../../theme';

type Props = {
  label: string;
  hint: string;
  gestureTestId: string;
  /** The delete button is revealed. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
};

const ACTIVATION_DISTANCE = 12;
const OPEN_DISTANCE = 80;
const DELETE_DISTANCE = 160;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.05;
const SLIDE_TIMING = { duration: 180 };

/** A long swipe to the left deletes. A short swipe or a long press reveals a delete button. */
export function SwipeableRow(props: Props) {
  const { label, hint, gestureTestId, isOpen, onOpenChange, onPress, onDelete, children } = props;
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const restDistance = isOpen ? OPEN_DISTANCE : 0;
  const distance = useSharedValue(restDistance);

  useEffect(() => {
    distance.set(withTiming(restDistance, SLIDE_TIMING));
  }, [distance, restDistance]);

  const swipe = Gesture.Pan()
    .withTestId(gestureTestId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(Math.max(0, restDistance - translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const releaseDistance = isCompleted
        ? restDistance - translationX - velocityX * PROJECTION_SECONDS
        : restDistance;
      if (releaseDistance > DELETE_DISTANCE) {
        distance.set(withTiming(windowWidth, SLIDE_TIMING, () => scheduleOnRN(onDelete)));
        return;
      }
      const shouldOpen = releaseDistance > OPEN_DISTANCE / 2;
      distance.set(withTiming(shouldOpen ? OPEN_DISTANCE : 0, SLIDE_TIMING));
      scheduleOnRN(onOpenChange, shouldOpen);
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ width: Math.max(0, distance.get() - spacing.sm) }));

  function handlePress() {
    if (isOpen) onOpenChange(false);
    else if (distance.get() === 0) onPress();
  }

  return (
    <View>
      <Animated.View aria-hidden={!isOpen} style={[styles.action, actionStyle]}>
        <Touchable
          label={t('history.delete')}
          focusable={isOpen}
          onPress={onDelete}
          style={styles.deleteButton}
        >
          <Trash size={sizes.icon} color={colours.text} />
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <Touchable
            label={label}
            accessibilityHint={hint}
            accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete();
            }}
            onPress={handlePress}
            onLongPress={() => onOpenChange(true)}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.errorFill,
  },
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
