import type { Count } from '../../src/domain/count';
import { isPlayPossible, type GameState, type PitchCommand, type PlayKind } from '../../src/domain/game';
import type { Contact, Hitter, PitchCall, Pitcher, PitchType, Zone } from '../../src/domain/model';
import { isFastball } from '../../src/domain/pitches';
import type { RandomSource } from '../../src/domain/random';
import { getZoneAtPoint, getZoneCell, REFERENCE_ORIENTATION } from '../../src/domain/zoneGeometry';
import { isChaseZone } from '../../src/domain/zones';
import { pickItem, sampleNormal } from './sampling';

const VELOCITY_OFFSETS: Record<PitchType, number> = {
    FB4: 0,
    FB2: -1,
    CUT: -4,
    SL: -9,
    CB: -13,
    CH: -8,
    SPL: -7,
    KN: -18,
    OTHER: -10,
};
const IN_PLAY_KINDS: PlayKind[] = [
    ...Array<PlayKind>(22).fill('out'),
    ...Array<PlayKind>(9).fill('1B'),
    '2B',
    '2B',
    '2B',
    '3B',
    'HR',
    'ROE',
    'doublePlay',
    'doublePlay',
    'fieldersChoice',
    'sacrificeFly',
];

export interface SimulatedDelivery extends PitchCall {
    readonly intendedZone: Zone;
    readonly velocity: number;
}

/** `missDeviation` is the standard deviation of the miss around the target, in grid units. */
export function simulateDelivery(pitcher: Pitcher, count: Count, missDeviation: number, random: RandomSource): SimulatedDelivery {
    const fastballShare = count.strikes > count.balls ? 0.1 : 0.55;
    const type = pickItem(random() < fastballShare ? pitcher.arsenal.slice(0, 1) : pitcher.arsenal, random);
    const chaseTargets: Zone[] = isFastball(type) ? [10, 11, 9] : [13, 13, 12];
    const intendedZone = pickItem<Zone>(count.strikes === 2 && count.balls < 3 ? chaseTargets : [2, 4, 6, 6, 7, 8, 9, 9], random);
    const { column, row } = getZoneCell(intendedZone, REFERENCE_ORIENTATION);
    const point = { x: column + 0.5 + sampleNormal(random) * missDeviation, y: row + 0.5 + sampleNormal(random) * missDeviation };
    const velocity = Math.round(76 + (Number(pitcher.jerseyNumber) % 8) + VELOCITY_OFFSETS[type] + sampleNormal(random) * 1.2);
    return { type, intendedZone, zone: getZoneAtPoint(point, REFERENCE_ORIENTATION), velocity };
}

function simulateContact(play: PlayKind, random: RandomSource): Contact {
    const isExtraBaseHit = play === '2B' || play === '3B' || play === 'HR';
    const isDeep = isExtraBaseHit || play === 'sacrificeFly';
    const isGroundBall = !isDeep && (play === 'doublePlay' || play === 'fieldersChoice' || random() < 0.5);
    const distance = play === 'HR' ? 1.06 : (isGroundBall ? 0.25 : isDeep ? 0.75 : 0.55) + random() * 0.18;
    const angle = (random() - 0.5) * 1.45;
    return {
        contactQuality: isExtraBaseHit ? 'hard' : pickItem(play === '1B' ? ['medium', 'hard'] : ['weak', 'weak', 'medium'], random),
        battedBallType: isGroundBall ? 'groundBall' : play === '1B' || play === '2B' ? 'lineDrive' : 'flyBall',
        fieldLocation: {
            x: Math.round(Math.sin(angle) * distance * 100) / 100 || 0,
            y: Math.round(Math.cos(angle) * distance * 100) / 100,
        },
    };
}

/** The jersey number selects each hitter's weakness, so that scouting has real tendencies to find. */
function isHitterWeakness(hitter: Hitter, { type, zone }: PitchCall): boolean {
    const profileIndex = Number(hitter.jerseyNumber) % 3;
    if (profileIndex === 1) return !isFastball(type) && (zone === 13 || zone === 9);
    return profileIndex === 2 && isFastball(type) && [1, 2, 3, 10, 11].includes(zone);
}

export function simulatePitch(pitcher: Pitcher, hitter: Hitter, state: GameState, random: RandomSource): PitchCommand {
    const delivery = simulateDelivery(pitcher, state, 0.85, random);
    const pitch = { kind: 'pitch', ...delivery, intendedZone: random() < 0.6 ? delivery.intendedZone : null } as const;
    const isWeakness = isHitterWeakness(hitter, delivery);
    const isOutside = isChaseZone(delivery.zone);
    const swingProbability = isWeakness ? 0.75 : (isOutside ? 0.14 : 0.45) + state.strikes * (isOutside ? 0.07 : 0.2);
    if (random() > swingProbability) {
        if (!isOutside) return { ...pitch, result: 'calledStrike' };
        return { ...pitch, result: delivery.zone % 2 === 0 && random() < 0.04 ? 'hitByPitch' : 'ball' };
    }
    if (random() < (isWeakness ? 0.7 : 0.14)) return { ...pitch, result: 'swingingStrike' };
    if (random() < 0.46) return { ...pitch, result: 'foul' };
    const play = pickItem(
        IN_PLAY_KINDS.filter((kind) => isPlayPossible(kind, state)),
        random
    );
    return { ...pitch, result: 'inPlay', play, contact: simulateContact(play, random) };
}
