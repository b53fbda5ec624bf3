import { formatCount } from '../../domain/count';
import { getEntryResult, type ChartedAppearance } from '../../domain/game';
import { SHORT_RESULT_LABELS } from '../../domain/labels';
import { formatShortZone } from '../../domain/zones';
import { RESULT_COLORS } from '../../styles/palette';
import { html, type Html } from './template';

/** A plate appearance as a strip of tiles: count, result, type, velocity and zone. */
export function renderPitchTiles(charted: ChartedAppearance): Html {
    const tiles = charted.pitches.map((pitch) => {
        const result = getEntryResult(pitch, charted);
        const { fill, text } = RESULT_COLORS[result];
        return html`<div class="tile">
            <b style="background: ${fill}; color: ${text}">${formatCount(pitch)} ${SHORT_RESULT_LABELS[result]}</b>
            <b>${pitch.type} ${pitch.velocity && Math.round(pitch.velocity)}</b>
            <span class="muted">${pitch.zone === null ? 'not seen' : formatShortZone(pitch.zone)}</span>
        </div>`;
    });
    return html`<div class="tiles">${tiles}</div>`;
}
