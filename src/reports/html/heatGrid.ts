import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import {
    formatOutlinePoints,
    getEdgeLabels,
    GRID_UNIT_COUNT,
    listZoneCells,
    VIEWPOINT_LABELS,
    type GridOrientation,
    type ZoneCell,
} from '../../domain/zoneGeometry';
import { GRAY, NAVY, WHITE, type ColorPair } from '../../styles/palette';
import { getHeatStep, type HeatCell, type HeatCells } from '../reportParts';
import { html, type Html } from './template';

interface HeatGridOptions {
    readonly title?: string;
    /** CSS pixels; a page is 720 wide. */
    readonly width?: number;
}

const UNIT_SIZE = 30;
const GRID_SIZE = GRID_UNIT_COUNT * UNIT_SIZE;
const EMPTY_CELL_COLORS: ColorPair = { fill: WHITE, text: GRAY[500] };

/** One hue from light to dark, so that the order survives a black-and-white printer. */
const PRINT_HEAT_SCALE: readonly ColorPair[] = [
    { fill: NAVY[50], text: GRAY[900] },
    { fill: NAVY[100], text: GRAY[900] },
    { fill: NAVY[300], text: GRAY[900] },
    { fill: NAVY[600], text: WHITE },
    { fill: NAVY[800], text: WHITE },
];

function renderZone(zoneCell: ZoneCell, cell: HeatCell | undefined): Html {
    const { fill, text } = (cell && getHeatStep(PRINT_HEAT_SCALE, cell.intensity)) ?? EMPTY_CELL_COLORS;
    const x = (zoneCell.column + 0.5) * UNIT_SIZE;
    const y = (zoneCell.row + 0.5) * UNIT_SIZE + (cell?.detail ? -1 : 4);
    return html`<g data-zone="${zoneCell.zone}" fill="${text}">
        <polygon
            points="${formatOutlinePoints(zoneCell, UNIT_SIZE, UNIT_SIZE)}"
            fill="${fill}"
            stroke="${GRAY[400]}"
            stroke-width="0.6"
        />
        <text x="${x}" y="${y}" font-size="10.5" font-weight="700">${cell?.value ?? EMPTY_VALUE_TEXT}</text>
        <text x="${x}" y="${y + 10}" font-size="8">${cell?.detail}</text>
    </g>`;
}

export function renderHeatGrid(cells: HeatCells, orientation: GridOrientation, { title, width = 170 }: HeatGridOptions = {}): Html {
    const { left, right } = getEdgeLabels(orientation);
    return html`<div class="heat-grid" style="width: ${width}px">
        ${title && html`<h3>${title}</h3>`}
        <svg viewBox="-1 -1 ${GRID_SIZE + 2} ${GRID_SIZE + 2}" text-anchor="middle">
            ${listZoneCells(orientation).map((zoneCell) => renderZone(zoneCell, cells[zoneCell.zone]))}
            <rect
                x="${UNIT_SIZE}"
                y="${UNIT_SIZE}"
                width="${3 * UNIT_SIZE}"
                height="${3 * UNIT_SIZE}"
                fill="none"
                stroke="${GRAY[900]}"
                stroke-width="1.5"
            />
        </svg>
        <div class="heat-legend">
            <b>${left}</b><span class="muted">${VIEWPOINT_LABELS[orientation.viewpoint]}</span><b>${right}</b>
        </div>
    </div>`;
}

/** A wrapping row of grids from `renderHeatGrid`. Four of the default width fill a line. */
export function renderHeatGridRow(grids: readonly Html[]): Html {
    return html`<div class="heat-grids">${grids}</div>`;
}
