import { GRAY, NAVY } from '../../styles/palette';

/** A Letter page with these margins holds 720 by 960 CSS pixels. */
export const DOCUMENT_STYLES = `
@page { size: letter; margin: 0.5in; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/1.35 Roboto, -apple-system, 'Helvetica Neue', Arial, sans-serif; color: ${GRAY[900]}; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; padding-bottom: 8px; border-bottom: 3px solid ${NAVY[700]}; }
h1 { font-size: 22px; line-height: 1.2; color: ${NAVY[900]}; }
h2 { font-size: 14px; color: ${NAVY[700]}; padding-bottom: 3px; margin-bottom: 7px; border-bottom: 1px solid ${GRAY[400]}; }
h2 .muted { margin-left: 6px; font-size: 11px; }
h3 { font-size: 12px; }
h2, h3 { break-after: avoid; }
section { margin-top: 14px; break-inside: avoid; }
section.breakable { break-inside: auto; }
section > * + * + * { margin-top: 8px; }
svg { display: block; width: 100%; height: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 3px 0 3px 8px; text-align: right; overflow-wrap: normal; }
th:first-child { padding-left: 0; text-align: left; overflow-wrap: break-word; }
thead th { font-size: 10px; color: ${GRAY[600]}; vertical-align: bottom; }
tbody tr { border-top: 1px solid ${GRAY[200]}; }
small { font-size: 10px; }
.muted, small { color: ${GRAY[600]}; font-weight: 400; }
.brand { flex: none; text-align: right; }
.brand b { display: block; font-size: 13px; color: ${NAVY[700]}; }
.columns { display: flex; gap: 22px; break-inside: avoid; }
.columns > div { flex: 1; min-width: 0; }
.figures { display: flex; flex-wrap: wrap; row-gap: 8px; text-align: center; break-inside: avoid; }
.figures b { display: block; font-size: 20px; line-height: 1.2; }
.figures small { display: block; }
.notes { white-space: pre-wrap; }
.heat-grids { display: flex; flex-wrap: wrap; gap: 10px 12px; }
.heat-grid { max-width: 100%; text-align: center; break-inside: avoid; }
.heat-legend { display: flex; justify-content: space-between; font-size: 9px; white-space: nowrap; }
.legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 2px 12px; font-size: 11px; }
.legend svg { display: inline-block; width: 14px; vertical-align: -3px; }
.tiles { display: flex; flex-wrap: wrap; gap: 3px; }
.tile { width: 68px; border: 1px solid ${GRAY[400]}; border-radius: 4px; overflow: hidden; font-size: 9.5px; line-height: 1.3; text-align: center; white-space: nowrap; break-inside: avoid; }
.tile > * { display: block; }
`;
