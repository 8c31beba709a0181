// How the summary looks on paper, which is always light.
import type { WeightChart } from '@pet-care/core';
import { PALETTES } from '@/theme';
import { markup, type Markup } from './markup';

const { ink, muted, line, sky, glow, danger } = PALETTES.light;

export const STYLES = markup`
@page { margin: 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${muted}; } }
body { margin: 0; color: ${ink}; font: 10pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
bdi { white-space: pre-wrap; }
h1 { margin: 2pt 0 4pt; font-size: 24pt; line-height: 1.2; font-weight: 600; }
h2 { margin: 18pt 0 6pt; padding-bottom: 3pt; border-bottom: 1pt solid ${sky}; color: ${sky}; font-size: 12.5pt; font-weight: 600; break-after: avoid; }
p { margin: 0 0 5pt; }
.lead { break-after: avoid; }
b { font-weight: 600; }
.quiet { color: ${muted}; }
.allergies, .severe { color: ${danger}; font-weight: 600; }
.disclaimer { margin-top: 10pt; padding: 6pt 9pt; border: 0.75pt solid ${line}; border-radius: 6pt; color: ${muted}; font-size: 8.5pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt; }
th { color: ${muted}; font-size: 8pt; font-weight: 600; }
th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid ${line}; text-align: left; vertical-align: top; }
tr, svg, .disclaimer, .opening { break-inside: avoid; }
.medicines th:nth-child(2) { width: 13%; }
.weights th:nth-child(1), .weights th:nth-child(2) { width: 15%; }
.weights th:nth-child(3), .symptoms th:nth-child(1), .symptoms th:nth-child(2) { width: 22%; }
.symptoms th:nth-child(3) { width: 13%; }
svg { display: block; width: 100%; margin: 6pt 0; font-size: 11px; }
`;

const FRAME = { width: 680, height: 190 };
const PLOT = { left: 52, right: 672, top: 10, bottom: 166 };

const across = (x: number): string => (PLOT.left + x * (PLOT.right - PLOT.left)).toFixed(1);
const up = (y: number): string => (PLOT.bottom - y * (PLOT.bottom - PLOT.top)).toFixed(1);

export function chartPicture(
  { points, weightLabels, dateLabels, isDense, description }: WeightChart,
  unit: string,
): Markup {
  const rules = weightLabels.map((label, index) => {
    const y = up(index / (weightLabels.length - 1));
    return markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="${line}"/>
<text x="${PLOT.left - 6}" y="${y}" dy="4" text-anchor="end">${label} ${unit}</text>`;
  });
  const dates = dateLabels.map((label, index) => {
    const x = dateLabels.length === 1 ? 0.5 : index / (dateLabels.length - 1);
    const anchor = ['start', 'middle', 'end'][x * 2];
    return markup`<text x="${across(x)}" y="${FRAME.height - 6}" text-anchor="${anchor}">${label}</text>`;
  });
  const corners = points.map(({ x, y }) => `${across(x)},${up(y)}`).join(' ');
  const floor = `${across(points.at(-1)!.x)},${up(0)} ${across(points[0]!.x)},${up(0)}`;
  const dots =
    !isDense && points.map(({ x, y }) => markup`<circle cx="${across(x)}" cy="${up(y)}" r="3" fill="${sky}"/>`);
  return markup`<svg viewBox="0 0 ${FRAME.width} ${FRAME.height}" role="img" aria-label="${description}" fill="${muted}">
${rules}${dates}<polygon points="${corners} ${floor}" fill="${glow}" fill-opacity="0.12"/>
<polyline points="${corners}" fill="none" stroke="${sky}" stroke-width="1.75" stroke-linejoin="round"/>${dots}</svg>`;
}
