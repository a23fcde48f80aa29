import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../theme/useThemeColors';

/** Per subject: filled outlines from back to front, then detail strokes. All stand on y = 116. */
const DRAWINGS = {
  pots: {
    shapes: [
      'M22 88h52c0 15-9 24-17 28H39c-8-4-17-13-17-28z',
      'M95 30h26c-2 6-5 10-5 16 0 10 20 16 20 38 0 15-8 26-13 32H93c-5-6-13-17-13-32 0-22 20-28 20-38 0-6-3-10-5-16z',
      'M147 78h32l-2 38h-28z',
    ],
    lines: 'M82 75c16 7 36 7 52 0M179 86c15-1 15 22-1 21',
  },
  kiln: {
    shapes: [
      'M128 16h18v44h-18z',
      'M56 116V78c0-28 22-46 54-46s54 18 54 46v38z',
      'M84 116V86c0-14 11-24 26-24s26 10 26 24v30z',
    ],
    lines:
      'M56 98h28M136 98h28M57 78h28M135 78h28M70 98v18M150 98v18M110 32v30M76 44l17 23M144 44l-17 23M110 108c-13 0-15-13-7-20 0 4 2 6 4 6-1-7 2-13 7-16 0 9 8 11 8 19 0 7-5 11-12 11z',
  },
  tiles: {
    shapes: [
      'M40 116V66a6 6 0 0 1 6-6h26a6 6 0 0 1 6 6v50z',
      'M88 116V44a6 6 0 0 1 6-6h32a6 6 0 0 1 6 6v72z',
      'M142 116V66a6 6 0 0 1 6-6h26a6 6 0 0 1 6 6v50z',
    ],
    lines:
      'M40 98c8 6 12-4 20 0s10 4 18-1M88 94c8-6 12 8 22 2s14 2 22-2M142 100c8-6 12 4 20 0s10-4 18 1M98 68l24-4M98 78l24-4M110 47a3 3 0 1 0 .1 0M59 69a2.5 2.5 0 1 0 .1 0M161 69a2.5 2.5 0 1 0 .1 0',
  },
  glazeJars: {
    shapes: [
      'M72 56h76l-7 60H79z',
      'M68 46h84v10H68z',
      'M30 84h32v32H30z',
      'M33 76h26v8H33z',
      'M170 68h12v16l12 26c1 3-1 6-4 6h-28c-3 0-5-3-4-6l12-26z',
    ],
    lines: 'M94 74h32v22H94zM101 82h18M101 89h11M122 46l14-28M163 100h26M30 98h32',
  },
  stall: {
    shapes: [
      'M52 116V92h116v24z',
      'M56 20h108l14 28a11.33 9 0 0 1-22.66 0 11.33 9 0 0 1-22.67 0 11.33 9 0 0 1-22.67 0 11.33 9 0 0 1-22.67 0 11.33 9 0 0 1-22.67 0 11.33 9 0 0 1-22.66 0z',
      'M70 80h26c0 6-4 10-8 12H78c-4-2-8-6-8-12z',
      'M107 66h10c-3 7 6 9 6 17 0 4-2 7-4 9h-14c-2-2-4-5-4-9 0-8 9-10 6-17z',
      'M132 77h14l-1 15h-12z',
    ],
    lines:
      'M58 56v36M162 56v36M74 20l-9 28M92 20l-5 28M110 20v28M128 20l5 28M146 20l9 28M146 80c7 0 7 9 0 9',
  },
  crate: {
    shapes: [
      'M84 28h18c-4 12 12 14 12 34H72c0-20 16-22 12-34z',
      'M120 42h26l-1 20h-24z',
      'M58 62h104v54H58z',
    ],
    lines: 'M58 80h104M58 98h104M72 62v54M148 62v54M100 71h20M146 46c10 0 10 12 0 12',
  },
};

/** In points at the default text size. A shorter window needs the room for text and buttons. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 640;
const REDUCED_SCALE = 0.65;

export type IllustrationSubject = keyof typeof DRAWINGS;

/** A line drawing on a ware board, for empty states. */
export function Illustration({ subject }: { subject: IllustrationSubject }): ReactNode {
  const colors = useThemeColors();
  const { shapes, lines } = DRAWINGS[subject];
  const { height, fontScale } = useWindowDimensions();
  const scale = height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT ? REDUCED_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={220 * scale} height={140 * scale} viewBox="0 0 220 140">
        <Circle cx={110} cy={69} r={68} fill={colors.primarySubtle} />
        <G stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
          {shapes.map(shape => (
            <Path key={shape} d={shape} fill={colors.surface} />
          ))}
          <Path d={lines} fill="none" />
        </G>
        <Rect transform="translate(8 115)" width={204} height={11} rx={5.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}
