import type { Side } from '../../domain/model';
import {
    FIELD_MARKER_LEGEND,
    FIELD_PATHS,
    FIELD_VIEW,
    formatMarkerPath,
    projectFieldLocation,
    type FieldMarker,
    type OutcomeGroup,
} from '../../domain/scouting';
import type { Point } from '../../domain/zoneGeometry';
import { GRAY, OUTCOME_GROUP_COLORS, WHITE } from '../../styles/palette';
import { html, renderFigures, type Html } from '../html';
import { buildSprayFigures } from './hitterFigures';

function renderMarker(group: OutcomeGroup, point: Point): Html {
    const { fill } = OUTCOME_GROUP_COLORS[group];
    return html`<path d="${formatMarkerPath(group, point)}" fill="${fill}" stroke="${WHITE}" stroke-width="0.75" />`;
}

export function renderSprayChart(markers: readonly FieldMarker[], batterSide: Side): Html {
    const legendItems = FIELD_MARKER_LEGEND.map(
        ({ group, label }) => html`<span><svg viewBox="-7 -7 14 14">${renderMarker(group, { x: 0, y: 0 })}</svg> ${label}</span>`
    );
    return html`<svg viewBox="0 0 ${FIELD_VIEW.width} ${FIELD_VIEW.height}">
            <path d="${FIELD_PATHS.outfield}" fill="${GRAY[50]}" />
            <path d="${FIELD_PATHS.infieldDirt}" fill="${GRAY[200]}" />
            <path d="${FIELD_PATHS.infieldGrass}" fill="${GRAY[50]}" />
            <path d="${FIELD_PATHS.outfield}" fill="none" stroke="${GRAY[500]}" />
            <path d="${FIELD_PATHS.bases}" fill="${WHITE}" stroke="${GRAY[500]}" stroke-width="0.75" />
            ${markers.map(({ group, location }) => renderMarker(group, projectFieldLocation(location)))}
        </svg>
        <div class="legend">${legendItems}</div>
        ${renderFigures(buildSprayFigures(markers, batterSide))}`;
}
