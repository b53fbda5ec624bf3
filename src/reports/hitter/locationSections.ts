import isEmpty from 'lodash/isEmpty';
import type { ChartedAppearance } from '../../domain/game';
import { formatBattingSide, PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Viewpoint } from '../../domain/model';
import { listAppearancePitches, listFieldMarkers, type SideGroup } from '../../domain/scouting';
import { groupPitchesByType } from '../../domain/statistics';
import { html, renderHeatGrid, renderHeatGridRow, renderSection, type Html, type HtmlContent } from '../html';
import { buildMetricHeatCells, HEAT_METRICS } from './heatCells';
import { renderSprayChart } from './sprayChartHtml';

const OVERVIEW_GRID_WIDTH = 205;

/** Both heat grids over all pitches, and the spray chart, for one batting side. */
export function renderLocationOverview({ side, appearances }: SideGroup<ChartedAppearance>, viewpoint: Viewpoint): Html {
    const pitches = listAppearancePitches(appearances);
    const markers = listFieldMarkers(appearances);
    const grids = Object.values(HEAT_METRICS).map((metric) =>
        renderHeatGrid(
            buildMetricHeatCells(pitches, metric),
            { batterSide: side, viewpoint },
            { title: metric.label, width: OVERVIEW_GRID_WIDTH }
        )
    );
    const sprayCharts =
        markers.length > 0 ? [html`<div class="spray"><h3>Spray chart</h3>${renderSprayChart(markers, side)}</div>`] : [];
    return renderSection('All pitches', renderHeatGridRow([...grids, ...sprayCharts]), { subtitle: formatBattingSide(side) });
}

/** One section for each metric, with a grid for each pitch type that has a sample. */
export function renderTypeHeatSections({ side, appearances }: SideGroup<ChartedAppearance>, viewpoint: Viewpoint): HtmlContent {
    const typeGroups = groupPitchesByType(listAppearancePitches(appearances));
    return Object.values(HEAT_METRICS).map((metric) => {
        const grids = typeGroups.flatMap(([type, pitches]) => {
            const cells = buildMetricHeatCells(pitches, metric);
            return isEmpty(cells)
                ? []
                : [renderHeatGrid(cells, { batterSide: side, viewpoint }, { title: PITCH_TYPE_LABELS[type] })];
        });
        const subtitle = `${metric.definition} · ${formatBattingSide(side)}`;
        return grids.length > 0 && renderSection(`${metric.label} by pitch`, renderHeatGridRow(grids), { subtitle });
    });
}
