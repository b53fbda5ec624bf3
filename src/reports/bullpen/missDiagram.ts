import { arc, pointRadial } from 'd3-shape';
import maxBy from 'lodash/maxBy';
import upperFirst from 'lodash/upperFirst';
import { formatMissDirection, type Miss, type MissDirection } from '../../domain/bullpen';
import type { Side, Viewpoint } from '../../domain/model';
import { computeRate, formatSample } from '../../domain/rate';
import { isInsideOnLeft, VIEWPOINT_LABELS, type Point } from '../../domain/zoneGeometry';

interface DiagramText extends Point {
    readonly text: string;
    readonly anchor: 'start' | 'middle' | 'end';
}

interface MissSector {
    readonly label: string;
    readonly missCount: number;
    /** The whole sector, drawn as a faint track. */
    readonly trackPath: string;
    /** The part of the sector whose length is proportional to `missCount`. */
    readonly valuePath: string;
}

/** Eight sectors around the target, which is at the origin. The screen and the PDF draw the same layout. */
export interface MissDiagram {
    readonly sectors: readonly MissSector[];
    /** The sector counts and the four edge labels. */
    readonly texts: readonly DiagramText[];
    readonly hitCount: number;
    readonly caption: string;
}

export const MISS_DIAGRAM_FRAME = { viewBox: '-165 -122 330 244', aspectRatio: 330 / 244, targetRadius: 22, fontSize: 14 };

const SECTOR_COUNT = 8;
const SECTOR_ANGLE = (2 * Math.PI) / SECTOR_COUNT;
const RADII = { inner: 25, maxValue: 76, count: 87, track: 98, label: 103 };
const BASELINE_OFFSET = 5;
const MIN_PATTERN_MISS_COUNT = 4;

function createSectorPath(angle: number, outerRadius: number): string {
    const angles = { startAngle: angle - SECTOR_ANGLE / 2, endAngle: angle + SECTOR_ANGLE / 2 };
    return arc().padRadius(RADII.track).cornerRadius(3)({ ...angles, innerRadius: RADII.inner, outerRadius, padAngle: 0.03 }) ?? '';
}

export function buildMissDiagram(misses: readonly Miss[], hitCount: number, throws: Side, viewpoint: Viewpoint): MissDiagram {
    const sides = ['arm side', 'glove side'] as const;
    const [leftSide, rightSide] = isInsideOnLeft({ batterSide: throws, viewpoint }) ? sides : [sides[1], sides[0]];
    const directions = Array.from({ length: SECTOR_COUNT }, (_, index) => {
        const angle = index * SECTOR_ANGLE;
        const [x, y] = pointRadial(angle, 1);
        const direction: MissDirection = {
            horizontal: [leftSide, null, rightSide][Math.round(x) + 1] ?? null,
            vertical: (['up', null, 'down'] as const)[Math.round(y) + 1] ?? null,
        };
        const label = formatMissDirection(direction);
        return { angle, label, missCount: misses.filter((miss) => formatMissDirection(miss) === label).length };
    });
    const maxMissCount = Math.max(1, ...directions.map(({ missCount }) => missCount));
    const sectors = directions.map(({ angle, label, missCount }) => ({
        label,
        missCount,
        trackPath: createSectorPath(angle, RADII.track),
        valuePath: createSectorPath(angle, RADII.inner + ((RADII.maxValue - RADII.inner) * missCount) / maxMissCount),
    }));
    const countTexts = directions
        .filter(({ missCount }) => missCount > 0)
        .map(({ angle, missCount }): DiagramText => {
            const [x, y] = pointRadial(angle, RADII.count);
            return { text: String(missCount), x, y: y + BASELINE_OFFSET, anchor: 'middle' };
        });
    const listSideTexts = (side: string, x: number): DiagramText[] =>
        upperFirst(side)
            .split(' ')
            .map((text, lineIndex) => ({ text, x, y: lineIndex * 16 - 3, anchor: x < 0 ? 'end' : 'start' }));
    return {
        sectors,
        hitCount,
        caption: `${VIEWPOINT_LABELS[viewpoint]}. The center counts pitches on target.`,
        texts: [
            ...countTexts,
            { text: 'Up', x: 0, y: -RADII.label - 3, anchor: 'middle' },
            { text: 'Down', x: 0, y: RADII.label + 13, anchor: 'middle' },
            ...listSideTexts(leftSide, -RADII.label - 3),
            ...listSideTexts(rightSide, RADII.label + 3),
        ],
    };
}

/** Names the direction that more than half of `misses` share. A diagonal miss counts for both of its components. */
export function describeMissPattern(misses: readonly Miss[]): string {
    if (misses.length === 0) return 'He hit every target';
    if (misses.length < MIN_PATTERN_MISS_COUNT) return 'Too few misses to show a pattern';
    const components = ['arm side', 'glove side', 'up', 'down'].map((label) => ({
        label,
        rate: computeRate(misses, ({ horizontal, vertical }) => horizontal === label || vertical === label),
    }));
    const top = maxBy(components, ({ rate }) => rate.count);
    return top && top.rate.count * 2 > misses.length
        ? `${formatSample(top.rate)} misses were ${top.label}`
        : 'His misses favor no direction';
}
