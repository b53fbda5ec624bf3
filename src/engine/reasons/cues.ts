import type { CountBucket } from '../../domain/count';
import type { PitchCall, Zone } from '../../domain/model';
import { isFastball } from '../../domain/pitches';
import { isChaseZone } from '../../domain/zones';

/** The buckets in which a strike is the goal. */
export const STRIKE_CUES: Partial<Record<CountBucket, string>> = {
    firstPitch: 'Get ahead',
    even: 'Win the 1-1',
    behind: 'Need a strike',
    threeBalls: 'No free pass',
    full: 'No free pass',
};

const CHASE_CUES = ['Make him chase', 'Ball to spare'];
const DEFAULT_CUE = 'Another look';

const FASTBALL_ZONE_CUES: Partial<Record<Zone, string>> = {
    1: 'Tie him up',
    2: 'Go upstairs',
    3: 'Up and away',
    5: 'Challenge him',
};
const ZONE_CUES: Partial<Record<Zone, string>> = {
    4: 'Come inside',
    6: 'Stay away',
    7: 'Down and in',
    8: 'Keep it down',
    9: 'Down and away',
};

function listCues({ type, zone }: PitchCall): (string | undefined)[] {
    if (isChaseZone(zone)) return CHASE_CUES;
    if (isFastball(type)) return [ZONE_CUES[zone] ?? FASTBALL_ZONE_CUES[zone], 'Go after him'];
    return [ZONE_CUES[zone], type === 'SL' || type === 'CB' ? 'Spin one in' : 'Slow him down'];
}

/** Returns a coach's phrase for `call` with which none of `earlierReasons` starts. */
export function selectCue(call: PitchCall, earlierReasons: readonly string[]): string {
    return listCues(call).find((cue) => cue && !earlierReasons.some((reason) => reason.startsWith(cue))) ?? DEFAULT_CUE;
}
