import { MAX_PRACTICE_SCORE } from '../../domain/practice';
import type { StatusTone } from '../../styles/theme';

/** Only one of the three recommended calls scores more than half. */
export function getScoreTone(score: number): StatusTone {
    if (score === MAX_PRACTICE_SCORE) return 'success';
    return score > MAX_PRACTICE_SCORE / 2 ? 'info' : 'warning';
}
