import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAND_LABELS } from '../../domain/labels';
import { getOppositeSide } from '../../domain/players';
import { getEdgeLabels, isInsideOnLeft, type GridOrientation } from '../../domain/zoneGeometry';
import { AppIcon, AppText, Touchable } from '../common';
import { BatterFigure } from './BatterFigure';

interface BatterBoxProps {
    edge: 'left' | 'right';
    orientation: GridOrientation;
    onToggleSide?: () => void;
}

/** One side of the plate: its "In" or "Away" label, and the batter when he stands there. */
export const BatterBox = memo(function BatterBox({ edge, orientation, onToggleSide }: BatterBoxProps): ReactNode {
    const isOccupied = isInsideOnLeft(orientation) === (edge === 'left');
    const side = isOccupied ? orientation.batterSide : getOppositeSide(orientation.batterSide);
    const edgeLabel = getEdgeLabels(orientation)[edge];
    const content = (
        <>
            <AppText variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.15}>
                {edgeLabel}
            </AppText>
            <View aria-hidden style={styles.figureArea}>
                {isOccupied ? (
                    <View style={StyleSheet.absoluteFill}>
                        <BatterFigure facing={edge === 'left' ? 'right' : 'left'} />
                    </View>
                ) : (
                    onToggleSide && <AppIcon name="swap-horizontal" size={20} />
                )}
            </View>
        </>
    );
    if (!onToggleSide) return <View style={styles.box}>{content}</View>;
    const sideLabel = HAND_LABELS[side].toLowerCase();
    return (
        <Touchable
            label={`${edgeLabel} side. ${isOccupied ? `Batting ${sideLabel}. Change side` : `Change to batting ${sideLabel}`}`}
            onPress={onToggleSide}
            style={styles.box}
            testID={isOccupied ? 'batter-figure' : 'empty-batter-box'}
        >
            {content}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    box: { flex: 1, paddingTop: 2 },
    figureArea: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: 2 },
});
