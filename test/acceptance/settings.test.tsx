import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { parseMoves } from '../../src/cube/notation';
import { BLACK_SHADE, PALETTE_PRESETS, SHADES } from '../../src/stores/palette';
import { readDrawnStickers, swipeLayers, waitForCube } from '../support/cubeView';
import { pressControl, renderApp, restartApp } from '../support/renderApp';
import { createStorageWithSessions, loadRecordIds, waitForWrites } from '../support/storage';

async function openSettings(overrides = {}) {
  const services = await renderApp(overrides);
  await pressControl('Settings');
  return services;
}

async function openColourScheme() {
  const services = await openSettings();
  await pressControl(/^Colour scheme/);
  return services;
}

async function openTab(name: string) {
  while (screen.queryByRole('button', { name: 'Go back' })) await pressControl('Go back');
  await pressControl(name, 'tab');
}

async function openPractice() {
  await openTab('Practice');
  await waitForCube();
}

const readDrawnFills = () => new Set(readDrawnStickers().map(({ fill }) => fill));

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['at once', async () => undefined],
  ['after a restart', restartApp],
])('%s', (_, continueApp) => {
  test('the colour-blind preset recolours the cube', async () => {
    const services = await openColourScheme();
    await pressControl('Colour-blind friendly', 'radio');
    await continueApp(services);
    await openPractice();
    expect(readDrawnFills()).toEqual(new Set(Object.values(PALETTE_PRESETS.colourBlind)));
  });

  test('single shades recolour the cube', async () => {
    const services = await openColourScheme();
    await pressControl('black', 'radio');
    await pressControl('green, shade 1', 'radio');
    await continueApp(services);
    await openPractice();
    const palette = { ...PALETTE_PRESETS.standard, W: BLACK_SHADE, G: SHADES.G[0] };
    expect(readDrawnFills()).toEqual(new Set(Object.values(palette)));
  });

  test('the letters setting marks every sticker', async () => {
    const services = await openSettings();
    await pressControl('Letters on stickers', 'switch');
    await continueApp(services);
    await openPractice();
    expect(new Set(readDrawnStickers().map(({ letter }) => letter))).toEqual(new Set('WYROBG'));
  });

  test.each([
    [0, true],
    [1, false],
  ])('with vibration toggled %i times, a turn vibrates: %s', async (toggleCount, isExpected) => {
    const impact = jest.spyOn(Haptics, 'impactAsync').mockResolvedValue();
    const selection = jest.spyOn(Haptics, 'selectionAsync').mockResolvedValue();
    const services = await openSettings();
    if (toggleCount === 1) await pressControl('Vibration', 'switch');
    await continueApp(services);
    await openPractice();
    swipeLayers(parseMoves(3, 'R'));
    await waitForCube();
    expect(impact.mock.calls.length + selection.mock.calls.length > 0).toBe(isExpected);
  });

  test("the animation speed becomes the Player's default", async () => {
    const services = await openSettings({ storage: await createStorageWithSessions(1) });
    fireEvent(screen.getByLabelText('Speed'), 'valueChange', 1.7);
    await act(waitForWrites);
    await continueApp(services);
    await openTab('History');
    await pressControl(/^3×3 practice/);
    expect(await screen.findByLabelText('Speed')).toHaveAccessibilityValue({
      text: '1.7 s per move',
    });
  });
});

test('the selected language survives a restart', async () => {
  const services = await openSettings();
  await pressControl('Language, System (English)');
  await pressControl(/^English$/, 'radio');
  await restartApp(services);
  await pressControl('Settings');
  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
});

test('black replaces white in colour names', async () => {
  const services = await openColourScheme();
  await pressControl('black', 'radio');
  await restartApp(services);
  await pressControl('Manual Input');
  expect(await screen.findByRole('radio', { name: /^black/i })).toBeOnTheScreen();
});

test('Reset restores the standard colours', async () => {
  await openColourScheme();
  await pressControl('black', 'radio');
  await pressControl('Reset colours');
  expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
});

test.each([
  ['Delete all', []],
  ['Cancel', ['session-1']],
])('answering "%s" to "Delete all history" leaves %j', async (answer, expectedIds) => {
  const storage = await createStorageWithSessions(1);
  await openSettings({ storage });
  await pressControl('Delete all history');
  await pressControl(new RegExp(`^${answer}$`));
  expect(await loadRecordIds(storage)).toEqual(expectedIds);
});

test('"How to read moves" opens the guide', async () => {
  await openSettings();
  await pressControl('How to read moves');
  expect(await screen.findByRole('heading', { name: 'How to read moves' })).toBeOnTheScreen();
});

test('Settings states that the app is independent', async () => {
  await openSettings();
  expect(screen.getByText(/not affiliated with the cube’s trademark owner/)).toBeOnTheScreen();
});
