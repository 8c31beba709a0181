// Animals that the icon library lacks, drawn on its 24-point grid and with its round strokes.
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface Props {
  size: number;
  color: string;
  strokeWidth: number;
}

const drawing = (...paths: string[]): ((props: Props) => ReactNode) =>
  function Drawing({ size, color, strokeWidth }: Props): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={paths.join('')}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

export const DRAWN_ANIMALS = {
  parrot: drawing(
    'M6 22l2.5-5.5C7 13 8 10 10 8V6.5a4.5 4.5 0 0 1 8.8-1.3',
    'M17.5 5.5c2.2-.8 3.8.8 3 4-.8-1-1.8-1.3-3-1.2z',
    'M17.5 8.5c1.5 5.5-1.5 9.5-7 9.5L6 22',
    'M13.5 11c.8 2.8-1.3 5-5 5.5',
    'M14 6h.01',
    'M14.5 17.5V21',
    'M12.5 21H18',
  ),
  hen: drawing(
    'M13 9.5V8a3 3 0 0 1 6 0v4.5a6.5 6.5 0 0 1-6.5 6.5H11a8 8 0 0 1-8-8V6l6 4.5c2 1 4 .5 4-1z',
    'M19 7.5 22 9l-3 1',
    'M14 5.5c-1.5-2 .5-3.7 1.7-2 .8-2 3.3-1.2 2.3 2',
    'M16 8h.01',
    'M8 13.5c1.5 2.3 5 2.3 6.5 0',
    'M10 19v3',
    'M14 19v3',
  ),
  guineaPig: drawing(
    'M13 7.5C12 7.2 10.5 7 9 7c-4 0-7 2.5-7 6s2 5 5 5h9c3 0 6-1.3 6-3.5 0-2-2.3-5-5.2-6.2',
    'M16.8 8.3c.8-3.3-4.3-3.8-3.8-.3.2 1.3 1 2 2 2',
    'M18 12.5h.01',
    'M6 18v2h2',
    'M15 18v2h2',
    'M9.5 7c-1.5 3-1.5 8 1 11',
  ),
  hamster: drawing(
    'M9 5.5a9 9 0 0 1 6 0',
    'M9 5.5A3 3 0 1 0 5.3 8.5L5 11c-4 4-1 10 7 10s11-6 7-10l-.3-2.5A3 3 0 1 0 15 5.5',
    'M9 11.5v.5',
    'M15 11.5v.5',
    'M11.25 15h1.5l-.75.75z',
    'M12 16v2',
    'M7.5 16 2 15.5',
    'M16.5 16l5.5-.5',
  ),
  ferret: drawing(
    'M2 18c2.5 0 3.2-2 3.7-4C6.3 11 8 9.5 10.5 10s4 1.5 4.5-1l.3-2c-1-2.5 1.7-3.5 2.7-1.5 1.5.3 3 1.5 4 3-1 1.3-2 1.5-3 1.8.3 2.7-.5 4.7-1.5 5.7v3H19',
    'M14.5 19v-3c-1.5 0-3-.3-4.5-1l-1.5 2v2H10',
    'M5.7 14c0 2 .3 3.5.3 5',
    'M18.3 8h.01',
  ),
  lizard: drawing(
    'M12 2c1.7 1 2.5 2.5 2.5 4 0 1-.7 1.6-1 2.2 1.5 2.3 1.5 5.3 0 8.3-1 2 0 4 2.5 4 1.5 0 2.5-.5 3-1.5-.3 2-2 3.2-4 3.2-3.5 0-4.8-3-4.7-6-1.3-3-1.3-5.7.2-8-.3-.6-1-1.2-1-2.2 0-1.5.8-3 2.5-4z',
    'M9.8 9.8 6.5 10.5 5 7.5',
    'M14.3 9.8l3.2.7L19 7.5',
    'M10 15l-3.5-.5L5 17.5',
    'M14.2 14.8l3.3-.8 1.5 2',
  ),
  snake: drawing(
    'M13 3H9a6 6 0 0 0 0 12h6a1.5 1.5 0 0 1 0 3H8c-2.5 0-4 1.2-5 3h12a4.5 4.5 0 0 0 0-9H9a2.7 2.7 0 0 1 0-5.4h3c1 1.9 6.5 1.4 6.5-1.3S14.5 2 13 3z',
    'M15.3 4.7h.01',
    'M18.5 5.5H21l1-1',
    'M21 5.5l1 1',
  ),
  horse: drawing(
    'M5 21c0-9 2-14.5 7-16l1-3 2 3.2c2.3 2 4.5 5.3 6.2 8 1.2 2-1.5 4-3 2.5L16.5 14c-1.5.2-3-.5-3.5-1.5-.5 3 1 5.5 2.5 8.5z',
    'M15 9h.01',
    'M9.5 6.3 7 5',
    'M7 9.5 4.2 9',
    'M5.7 13.5H3',
  ),
};
