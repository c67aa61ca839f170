import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CubeView } from './CubeView';
import { DEFAULT_ORIENTATION } from './orientation';
import { renderLog } from '../../../test/fakes/gl';
import { createFakeStorage } from '../../../test/fakes/storage';
import {
  doubleTapCube,
  dragEmptySpace,
  isArrowDrawn,
  pinchCube,
  readDrawnState,
  readDrawnStickers,
  readProjection,
  swipeLayers,
  tapFacelet,
  waitForCube,
} from '../../../test/support/cubeView';
import { getFaceletPoint } from '../../../tools/harness/cubeInput';
import { getFaceletIndex } from '../../cube/geometry';
import { applyMove, invertMove } from '../../cube/moves';
import { parseMove, parseMoves } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { ServicesContext } from '../../platform/services';
import { StoresProvider, useStores } from '../../stores/context';
import { createStickers } from '../stickers';

const Stack = createNativeStackNavigator();
const SOLVED = createSolvedState(3);

async function renderCube(initialProps = {}) {
  const ref = createRef();
  const navigationRef = createRef();
  const storesRef = createRef();
  const services = { storage: createFakeStorage() };
  function Cube(props) {
    const stores = useStores();
    useImperativeHandle(storesRef, () => stores);
    return <CubeView ref={ref} label="Cube" stickers={createStickers(SOLVED)} {...props} />;
  }
  const createTree = (props) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoresProvider>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator>
              <Stack.Screen name="Cube">{() => <Cube {...initialProps} {...props} />}</Stack.Screen>
              <Stack.Screen name="Cover">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </StoresProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(createTree({}));
  await waitForCube();

  let state = SOLVED;
  /** Animates `move` and updates the model with it, as a screen does. Returns the new model. */
  function playMove(notation, options = {}) {
    const move = parseMove(3, notation);
    const from = createStickers(state);
    state = applyMove(state, options.isReversed ? invertMove(3, move) : move);
    act(() => ref.current.animateTurn({ from, move, durationMs: 80, ...options }));
    screen.rerender(createTree({ stickers: createStickers(state) }));
    return state;
  }
  return {
    cube: ref.current,
    navigation: navigationRef.current,
    stores: storesRef.current,
    playMove,
  };
}

describe('the drawn stickers match the model', () => {
  test('after a forward animation', async () => {
    const { playMove } = await renderCube();
    const expectedState = playMove('R');
    await waitForCube();
    expect(readDrawnState()).toEqual(expectedState);
  });

  test('after a backward animation', async () => {
    const { playMove } = await renderCube();
    playMove('F2');
    await waitForCube();
    playMove('F2', { isReversed: true });
    await waitForCube();
    expect(readDrawnState()).toEqual(SOLVED);
  });

  test('after interrupted animations', async () => {
    const { playMove } = await renderCube();
    playMove('R', { durationMs: 60_000 });
    playMove('U', { durationMs: 60_000 });
    playMove('U', { durationMs: 60_000, isReversed: true });
    const expectedState = playMove("B'");
    await waitForCube();
    expect(readDrawnState()).toEqual(expectedState);
  });

  test('after skipped animations', async () => {
    const { cube, playMove } = await renderCube();
    const expectedState = playMove('D', { durationMs: 60_000 });
    act(() => cube.skipTurns());
    await waitForCube();
    expect(readDrawnState()).toEqual(expectedState);
  });
});

test('a tap reports its facelet', async () => {
  const onFaceletPress = jest.fn();
  await renderCube({ onFaceletPress });
  tapFacelet(getFaceletIndex(3, 'R', 2, 1));
  expect(onFaceletPress.mock.calls).toEqual([[getFaceletIndex(3, 'R', 2, 1)]]);
});

test('swipes during a snap are all reported', async () => {
  const onLayerTurn = jest.fn();
  await renderCube({ onLayerTurn });
  const moves = parseMoves(3, "R U' M2 B");
  swipeLayers(moves);
  expect(onLayerTurn.mock.calls.flat()).toEqual(moves);
});

test.each([
  [1.5, 1.5],
  [10, 2.5],
  [0.1, 0.5],
])('a pinch by %p zooms to %p', async (scale, expectedZoom) => {
  await renderCube();
  pinchCube(scale);
  await waitForCube();
  expect(readProjection().zoom).toBeCloseTo(expectedZoom);
});

test('a drag to the left brings the right face to the front', async () => {
  const onFacingFaceChange = jest.fn();
  await renderCube({ onFacingFaceChange });
  dragEmptySpace({ x: -120, y: 0 });
  expect(onFacingFaceChange.mock.calls).toEqual([['R']]);
});

test('a double tap on empty space resets the orientation and the zoom', async () => {
  await renderCube({ onFaceletPress: jest.fn() });
  dragEmptySpace({ x: 90, y: 70 });
  pinchCube(0.6);
  doubleTapCube();
  await waitForCube();
  expect(readProjection().orientation.angleTo(DEFAULT_ORIENTATION)).toBeCloseTo(0);
  expect(readProjection().zoom).toBeCloseTo(1);
});

test('a double tap on a paintable sticker keeps the view', async () => {
  await renderCube({ onFaceletPress: jest.fn() });
  pinchCube(2);
  doubleTapCube(getFaceletPoint(readProjection(), getFaceletIndex(3, 'F', 1, 1)));
  await waitForCube();
  expect(readProjection().zoom).toBeCloseTo(2);
});

test('highlights and dashes are drawn on their stickers', async () => {
  const stickers = createStickers(SOLVED);
  const facelets = stickers.facelets.map((sticker, index) => ({
    ...sticker,
    isHighlighted: index === 4,
    isUncertain: index === 20,
  }));
  await renderCube({ stickers: { size: 3, facelets } });
  expect(readDrawnStickers()).toMatchObject(facelets.map(({ colour: _, ...marks }) => marks));
});

test('letters appear as soon as the setting is on', async () => {
  const { stores } = await renderCube();
  act(() => stores.settings.getState().updateSettings({ areLettersShown: true }));
  await waitForCube();
  expect(readDrawnStickers().map(({ letter }) => letter)).toEqual(SOLVED.facelets);
});

test('arrowMove draws an arrow', async () => {
  await renderCube({ arrowMove: parseMove(3, 'B') });
  expect(isArrowDrawn()).toBe(true);
});

test('an idle cube draws no frames', async () => {
  await renderCube();
  const { frameCount } = renderLog;
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect(renderLog.frameCount).toBe(frameCount);
});

test('a covered screen releases its GL view', async () => {
  const { navigation } = await renderCube();
  await act(async () => navigation.navigate('Cover'));
  expect(screen.queryByTestId('cube-canvas', { includeHiddenElements: true })).toBeNull();
});
