import { GRAY, NAVY } from '../../styles/palette';
import {
    CHART_FONT_SIZE,
    getMarkerPath,
    layoutBarChart,
    layoutLineChart,
    type ChartData,
    type ChartLayout,
    type ChartSize,
} from '../charts';
import { html, type Html } from './template';

/** Suits one of two columns. A chart scales to the width of its parent. */
const DEFAULT_SIZE: ChartSize = { width: 400, height: 190 };

function renderChart({ series }: ChartData, layout: ChartLayout): Html {
    const getColor = (seriesIndex: number): string => series[seriesIndex]?.color ?? NAVY[700];
    const shapes = layout.shapes.map(
        ({ path, paint, seriesIndex, transform }) =>
            html`<path d="${path}" transform="${transform}" style="${paint}: ${getColor(seriesIndex)}" />`
    );
    const texts = layout.texts.map(
        ({ text, x, y, anchor, isEmphasized }) =>
            html`<text x="${x}" y="${y}" text-anchor="${anchor}" font-weight="${isEmphasized ? 700 : 400}">${text}</text>`
    );
    const legendItems = series.map(
        ({ label }, index) =>
            html`<span
                ><svg viewBox="-7 -7 14 14"><path d="${getMarkerPath(index)}" fill="${getColor(index)}" /></svg> ${label}</span
            >`
    );
    return html`<div>
        <svg viewBox="0 0 ${layout.width} ${layout.height}" font-size="${CHART_FONT_SIZE}">
            <path d="${layout.gridPath}" stroke="${GRAY[300]}" />
            <g fill="none" stroke-width="2" stroke-linejoin="round">${shapes}</g>
            <g fill="${GRAY[700]}">${texts}</g>
        </svg>
        ${series.length > 1 && html`<div class="legend">${legendItems}</div>`}
    </div>`;
}

export function renderLineChart(chart: ChartData, size = DEFAULT_SIZE): Html {
    return renderChart(chart, layoutLineChart(chart, size));
}

export function renderBarChart(chart: ChartData, size = DEFAULT_SIZE): Html {
    return renderChart(chart, layoutBarChart(chart, size));
}
