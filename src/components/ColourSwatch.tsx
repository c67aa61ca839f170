import { FlatSticker } from './FlatSticker';
import type { Colour } from '../cube/types';

type Props = { colour: Colour; width?: number };

/** A decorative sample of a palette colour. The text beside it must name the colour. */
export function ColourSwatch({ colour, width = 16 }: Props) {
  return <FlatSticker colour={colour} width={width} />;
}
