import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';

interface BatterFigureProps {
    /** The direction of the plate from the figure. */
    facing: 'left' | 'right';
}

export const BatterFigure = memo(function BatterFigure({ facing }: BatterFigureProps): ReactNode {
    const { figure, figureAccent, panel } = useAppTheme().zone;
    return (
        <Svg width="100%" height="100%" viewBox="0 0 60 168">
            <G
                transform={facing === 'left' ? 'translate(60 0) scale(-1 1)' : undefined}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                <Path d="M50 61 L47.5 62.5 L9 7.5 A3.6 3.6 0 0 1 15 3.5 Z" fill={figureAccent} />
                <Path d="M17 99 L20 128 L11 156" stroke={figure} strokeWidth={12} />
                <Path d="M22 98 L39 124 L35 156" stroke={figure} strokeWidth={13} />
                <Path d="M27 62 L19 93" stroke={figure} strokeWidth={23} />
                <Path d="M8.5 90 L30 95.5" stroke={figureAccent} strokeWidth={3} />
                <Path d="M7 162 H19 M32 162 H46" stroke={figureAccent} strokeWidth={7} />
                <Circle cx={31} cy={39} r={12.5} fill={panel} />
                <Circle cx={31.5} cy={41} r={9} fill={figure} />
                <Path d="M20.5 39 A10.5 10.5 0 0 1 41.2 36.5 L47 38 V40 H32 V45 A4 4 0 0 1 24 46 Z" fill={figureAccent} />
                <Path d="M27 62 L41 77 L49 63" stroke={panel} strokeWidth={11} />
                <Path d="M25 60 L41 77 L49 63" stroke={figure} strokeWidth={8} />
                <Circle cx={49} cy={61} r={5} fill={figureAccent} />
            </G>
        </Svg>
    );
});
