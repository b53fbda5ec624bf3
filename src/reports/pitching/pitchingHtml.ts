import zipWith from 'lodash/zipWith';
import { formatPitchQuantity, PITCH_TYPE_LABELS, VERSUS_SIDE_LABELS } from '../../domain/labels';
import type { Viewpoint } from '../../domain/model';
import type { SideSplits } from '../../domain/statistics';
import { GRAY, NAVY, OUTCOME_GROUP_COLORS, PITCH_TYPE_COLORS } from '../../styles/palette';
import {
    html,
    renderFigures,
    renderHeatGrid,
    renderHeatGridRow,
    renderSection,
    renderTable,
    type Html,
    type HtmlContent,
} from '../html';
import type { Figure, Insight } from '../reportParts';
import { buildLocationGrid, type LocationFilter } from './locationGrid';
import type { PitchBreakdown } from './pitchBreakdown';
import { RATE_GLOSSARY } from './pitchFigures';
import { formatShare, MIN_LABELED_SHARE, type PitchMix } from './pitchMix';

export const PITCHING_STYLES = `
@page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px sans-serif; color: ${GRAY[600]}; } }
.panel { margin-top: 10px; padding: 9px 6px; border-radius: 6px; background: ${NAVY[50]}; break-inside: avoid; }
.panel .figures + .figures { margin-top: 7px; padding-top: 7px; border-top: 1px solid ${NAVY[200]}; }
.glossary { margin-top: 4px; font-size: 9px; color: ${GRAY[600]}; }
.insight { display: flex; gap: 6px; padding: 2px 0; break-inside: avoid; }
.insight > span { flex: none; width: 12px; font-size: 10px; line-height: 16px; text-align: center; }
td small:not(:empty)::before { content: '('; }
td small:not(:empty)::after { content: ')'; }
td { white-space: nowrap; }
.mix-legend { display: flex; flex-wrap: wrap; column-gap: 9px; margin-top: 2px; }
.mix-legend i { display: inline-block; width: 7px; height: 7px; }
.mix { break-inside: avoid; }
.mix-heading { display: flex; justify-content: space-between; align-items: baseline; }
.mix-bar { display: flex; gap: 2px; height: 15px; font-size: 9.5px; font-weight: 700; line-height: 15px; text-align: center; }
.mix-bar > span { flex-basis: 0; border-radius: 2px; }
`;

const TONE_MARKERS: Record<Insight['tone'], { symbol: string; color: string }> = {
    positive: { symbol: '▲', color: OUTCOME_GROUP_COLORS.hit.fill },
    negative: { symbol: '▼', color: OUTCOME_GROUP_COLORS.out.fill },
    neutral: { symbol: '●', color: GRAY[500] },
};

/** A hexadecimal alpha that lightens the bars, so that their labels stay legible in gray. */
const MIX_FILL_ALPHA = 'aa';

/** CSS pixels. */
const GRID_LAYOUT = { rowWidth: 718, gap: 12, maxWidth: 150, maxCountPerRow: 6 };

export function renderSummary(lineFigures: readonly Figure[], { rateFigures }: PitchBreakdown): Html {
    return html`<div class="panel">${renderFigures(lineFigures)}${renderFigures(rateFigures)}</div>
        <p class="glossary">${RATE_GLOSSARY}</p>`;
}

export function renderInsights(insights: readonly Insight[]): Html {
    const items = insights.map(({ title, evidence, tone }) => {
        const { symbol, color } = TONE_MARKERS[tone];
        return html`<div class="insight"><span style="color: ${color}">${symbol}</span><p><b>${title}.</b> ${evidence}</p></div>`;
    });
    return html`<div>${items}</div>`;
}

export function renderMix(mix: PitchMix): Html {
    const segments = mix.shares.map(({ type, rate }) => {
        const fill = PITCH_TYPE_COLORS[type].fill + MIX_FILL_ALPHA;
        const label = rate.count / rate.total >= MIN_LABELED_SHARE && type;
        return html`<span style="flex-grow: ${rate.count}; background: ${fill}">${label}</span>`;
    });
    const legendItems = mix.shares.map(
        ({ type, rate }) =>
            html`<small><i style="background: ${PITCH_TYPE_COLORS[type].fill}"></i> ${PITCH_TYPE_LABELS[type]} ${formatShare(rate)}</small>`
    );
    return html`<div class="mix">
        <div class="mix-heading">
            <p><b>${mix.label}</b> <small>${mix.detail}</small></p>
            <small>${formatPitchQuantity(mix.pitchCount)}</small>
        </div>
        <div class="mix-bar">${segments}</div>
        <div class="mix-legend">${legendItems}</div>
    </div>`;
}

/** A page is wide enough to join the two tables by pitch type into one. */
export function renderPitchTypes({ mix, typeRateTable, typeResultTable, velocityNote }: PitchBreakdown): HtmlContent {
    if (mix.pitchCount === 0) return null;
    const table = renderTable({
        columns: [...typeRateTable.columns, ...typeResultTable.columns.slice(1)],
        rows: zipWith(typeRateTable.rows, typeResultTable.rows, (rates, results) => [...rates, ...results.slice(1)]),
    });
    return renderSection('Pitch mix and results', [
        renderMix(mix),
        table,
        velocityNote && html`<p class="glossary">${velocityNote}</p>`,
    ]);
}

/** One grid for each of `filters` that selects a located pitch. */
export function renderLocations(sideSplits: SideSplits, filters: readonly LocationFilter[], viewpoint: Viewpoint): HtmlContent {
    const selections = filters
        .map((filter) => ({ ...filter, ...buildLocationGrid(sideSplits, filter) }))
        .filter(({ locatedCount }) => locatedCount > 0);
    const { rowWidth, gap, maxWidth, maxCountPerRow } = GRID_LAYOUT;
    const width = selections.length > maxCountPerRow ? maxWidth : Math.min(maxWidth, (rowWidth + gap) / selections.length - gap);
    const grids = selections.map(({ type, side, cells, batterSide, locatedCount }) => {
        const name = [type && PITCH_TYPE_LABELS[type], side && VERSUS_SIDE_LABELS[side]].filter(Boolean).join(' ');
        return renderHeatGrid(cells, { batterSide, viewpoint }, { title: `${name} (${locatedCount})`, width });
    });
    const subtitle = 'Pitches in each zone. In and away are relative to the hitter.';
    return grids.length > 0 && renderSection('Location', renderHeatGridRow(grids), { subtitle });
}

export function listTypeFilters({ shares }: PitchMix): LocationFilter[] {
    return shares.map(({ type }) => ({ type, side: null }));
}
