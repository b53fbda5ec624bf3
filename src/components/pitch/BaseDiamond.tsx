import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BASES, describeRunners, isBaseOccupied, type Base } from '../../domain/game';

interface BaseDiamondProps {
    runners: number;
    width: number;
    outlineColor: string;
    occupiedColor: string;
}

const BASE_TOP_CORNERS: Record<Base, string> = { 1: '38 14', 2: '25 1.5', 3: '12 14' };

export function BaseDiamond({ runners, width, outlineColor, occupiedColor }: BaseDiamondProps): ReactNode {
    return (
        <View accessible role="img" aria-label={describeRunners(runners)}>
            <Svg width={width} height={width * 0.72} viewBox="0 0 50 36">
                {BASES.map((base) => {
                    const isOccupied = isBaseOccupied(runners, base);
                    return (
                        <Path
                            key={base}
                            d={`M${BASE_TOP_CORNERS[base]} l10 10 l-10 10 l-10 -10 Z`}
                            fill={isOccupied ? occupiedColor : 'none'}
                            stroke={isOccupied ? occupiedColor : outlineColor}
                            strokeWidth={1.5}
                            strokeLinejoin="round"
                        />
                    );
                })}
            </Svg>
        </View>
    );
}
