import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findRecord } from '../../../domain/database';
import {
    createStartingOrder,
    fillCurrentSlot,
    fillSlot,
    getCurrentHitterId,
    getCurrentHitterName,
    moveSlotUp,
    removeSlot,
    splitLineup,
} from '../../../domain/game';
import { MAX_LINEUP_SIZE, type BattingOrder } from '../../../domain/model';
import { findLastLineup } from '../../../domain/roster';
import { Chip, Row } from '../../common';
import { FormSheet } from '../../form';
import { HitterFormSheet } from '../../roster/HitterFormSheet';
import { HitterPickerSheet } from '../../roster/HitterPickerSheet';
import { BattingOrderRow } from './BattingOrderRow';
import type { LiveSheetProps } from './liveSheet';

/** Edits the order and who is at bat. Saving is one entry, so one undo reverts it. */
export function BattingOrderSheet({ live: { database, game, state }, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const [editedOrder, setOrder] = useState<BattingOrder | null>(null);
    const [slotEdit, setSlotEdit] = useState<{ mode: 'rename' | 'replace'; slotIndex: number } | null>(null);
    // The slot at bat is listed even when it has no hitter yet.
    const order = fillCurrentSlot(editedOrder ?? state.order, getCurrentHitterId(editedOrder ?? state.order));
    const editedHitter = findRecord(database.hitters, slotEdit && order.lineup[slotEdit.slotIndex]);
    const isLineupEmpty = !order.lineup.some(Boolean);
    const lastLineup = useMemo(
        () => (isLineupEmpty ? findLastLineup(database, game.opponent) : []),
        [database, game.opponent, isLineupEmpty]
    );

    function fillEditedSlot(hitterId: string): void {
        if (slotEdit) setOrder(fillSlot(order, slotEdit.slotIndex, hitterId));
    }

    return (
        <>
            <FormSheet
                title="Batting order"
                subtitle={state.openAppearance ? 'Tap who is really up. This at-bat moves to him.' : 'Tap who is up.'}
                isDirty={editedOrder !== null}
                onSubmit={() => (editedOrder ? onSubmit({ kind: 'changeOrder', order }) : onClose())}
                onClose={onClose}
            >
                <View>
                    {order.lineup.map((_, slotIndex) => (
                        <BattingOrderRow
                            key={slotIndex}
                            slotIndex={slotIndex}
                            name={getCurrentHitterName(database, { order: { ...order, lineupIndex: slotIndex } })}
                            isAtBat={slotIndex === order.lineupIndex}
                            isRemovable={order.lineup.length > 1}
                            onSelect={() => setOrder({ ...order, lineupIndex: slotIndex })}
                            onMoveUp={() => setOrder(moveSlotUp(order, slotIndex))}
                            onRename={() => setSlotEdit({ mode: 'rename', slotIndex })}
                            onReplace={() => setSlotEdit({ mode: 'replace', slotIndex })}
                            onRemove={() => setOrder(removeSlot(order, slotIndex))}
                        />
                    ))}
                </View>
                <Row wraps>
                    {lastLineup.length > 0 && (
                        <Chip
                            label="Use their last lineup"
                            icon="history"
                            onPress={() => setOrder(createStartingOrder({ ...game, ...splitLineup(lastLineup) }))}
                        />
                    )}
                    {order.lineup.length < MAX_LINEUP_SIZE && (
                        <Chip
                            label="Add hitter"
                            icon="account-plus-outline"
                            onPress={() => setSlotEdit({ mode: 'replace', slotIndex: order.lineup.length })}
                        />
                    )}
                    <Chip
                        label="This is the whole order"
                        role="checkbox"
                        isSelected={order.isLineupComplete}
                        onPress={() => setOrder({ ...order, isLineupComplete: !order.isLineupComplete })}
                    />
                </Row>
            </FormSheet>
            {slotEdit?.mode === 'rename' && (
                <HitterFormSheet
                    hitter={editedHitter}
                    teamName={game.opponent}
                    onSaved={editedHitter ? undefined : fillEditedSlot}
                    onClose={() => setSlotEdit(null)}
                />
            )}
            {slotEdit?.mode === 'replace' && (
                <HitterPickerSheet
                    teamName={game.opponent}
                    excludedIds={order.lineup.filter((hitterId) => hitterId !== null)}
                    onSelect={fillEditedSlot}
                    onClose={() => setSlotEdit(null)}
                />
            )}
        </>
    );
}
