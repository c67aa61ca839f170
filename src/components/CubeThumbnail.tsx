import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { getThumbnailShapes, THUMBNAIL_EXTENT } from './cube3d/thumbnailShapes';
import type { StickerShape, Viewpoint } from './cube3d/thumbnailShapes';
import { getStickerAppearance } from './stickerAppearance';
import type { Sticker, StickerCube } from './stickers';
import { useSettingsStore } from '../stores/context';
import { colours } from '../theme';

type Props = {
  stickers: StickerCube;
  /** The picture is square. */
  width: number;
  /** `above` shows F, U and R. `below` shows F, D and R. */
  viewpoint?: Viewpoint;
};

/** In points of `width` per cubie. Letters are illegible on a smaller picture. */
const MIN_LETTER_PITCH = 26;

/** Stickers that look the same share one path, which keeps a list row to a few native nodes. */
function groupShapes(stickers: StickerCube, shapes: readonly StickerShape[]) {
  const groups = new Map<string, { sticker: Sticker; shapes: StickerShape[] }>();
  for (const shape of shapes) {
    const sticker = stickers.facelets[shape.faceletIndex];
    const key = JSON.stringify(sticker);
    groups.set(key, { sticker, shapes: [...(groups.get(key)?.shapes ?? []), shape] });
  }
  return Array.from(groups.values());
}

/** A flat drawing of three faces, in the perspective of `CubeView`. It is decorative. */
export const CubeThumbnail = memo(function CubeThumbnail(props: Props) {
  const { stickers, width, viewpoint = 'above' } = props;
  const palette = useSettingsStore(({ settings }) => settings.palette);
  const areLettersShown = useSettingsStore(({ settings }) => settings.areLettersShown);
  const { size } = stickers;
  const shapes = getThumbnailShapes(size, viewpoint);
  const groups = groupShapes(stickers, shapes.stickers).map((group) => ({
    ...group,
    ...getStickerAppearance(group.sticker, palette),
  }));
  const hasLetters = areLettersShown && width / size >= MIN_LETTER_PITCH;

  return (
    <View aria-hidden>
      <Svg width={width} height={width} viewBox={`0 0 ${THUMBNAIL_EXTENT} ${THUMBNAIL_EXTENT}`}>
        <Path
          d={shapes.bodyPath}
          fill={colours.cubeBody}
          stroke={colours.cubeBody}
          strokeWidth={5 / size}
          strokeLinejoin="round"
        />
        {groups.map(({ sticker, shapes: members, fill, rim }, index) => (
          <Path
            key={index}
            d={members.map(({ path }) => path).join('')}
            fill={fill}
            stroke={sticker.isHighlighted ? colours.text : (rim ?? 'none')}
            strokeWidth={(sticker.isHighlighted ? 4.5 : 1.5) / size}
          />
        ))}
        {hasLetters &&
          groups.flatMap(({ shapes: members, ink, letter }) =>
            members.map(({ faceletIndex, transform }) => (
              <Text
                key={faceletIndex}
                transform={transform}
                y={17}
                fill={ink}
                fontFamily="sans-serif"
                fontSize={48}
                fontWeight="bold"
                textAnchor="middle"
              >
                {letter}
              </Text>
            )),
          )}
      </Svg>
    </View>
  );
});
