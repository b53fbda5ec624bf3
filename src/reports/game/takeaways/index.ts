import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import type { Insight } from '../../reportParts';
import { listLineTakeaways } from './lineTakeaways';
import { listPitchTypeTakeaways } from './pitchTypeTakeaways';
import { listRateTakeaways } from './rateTakeaways';
import { NOTABLE_WEIGHT, type TakeawayInput } from './takeaway';

const MIN_TAKEAWAY_COUNT = 3;
const MAX_TAKEAWAY_COUNT = 5;

/** Returns three to five statements about an outing with at least one charted pitch, the positive ones first. */
export function listTakeaways(input: TakeawayInput): Insight[] {
    const takeaways = compact([...listRateTakeaways(input), ...listPitchTypeTakeaways(input), ...listLineTakeaways(input)]);
    const notableCount = takeaways.filter(({ weight }) => weight >= NOTABLE_WEIGHT).length;
    // One plain fact follows the notable takeaways when there is room.
    const selected = orderBy(takeaways, 'weight', 'desc').slice(0, clamp(notableCount + 1, MIN_TAKEAWAY_COUNT, MAX_TAKEAWAY_COUNT));
    return orderBy(selected, ({ tone }) => tone === 'positive', 'desc');
}
