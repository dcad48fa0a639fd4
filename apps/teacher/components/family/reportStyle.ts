import { Markup } from '@/services/family/markup';

// A month of lessons and both reviews must fit one A4 page, so a full table is set small.
export const REPORT_STYLE = new Markup(`
  @page { size: A4; margin: 28pt }
  * { box-sizing: border-box; margin: 0 }
  body { color: #1a1a1a; font: 10pt/1.4 Inter, 'Noto Naskh Arabic', system-ui, sans-serif; overflow-wrap: anywhere }
  section { padding: 4pt 1pt 0 }
  section + section { break-before: page; page-break-before: always }
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 6pt; border-bottom: 1.5pt solid #c9a02a }
  header > :last-child { flex: none; text-align: end }
  h1 { font-size: 17pt; line-height: 1.35 }
  h2 { font-size: 12pt }
  header p, dt, th { color: #5a5248 }
  dl { display: flex; flex-wrap: wrap; gap: 4pt 20pt; margin: 8pt 0; padding: 6pt 10pt; border: 0.5pt solid #c8c0b0; border-radius: 8pt }
  dt { font-size: 8pt }
  dd { font-weight: bold }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; line-height: 1.25 }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid #ddd6c8; text-align: start; overflow-wrap: normal }
  th { border-color: #5a5248; font-size: 0.9em }
  td:first-child, .figure { white-space: nowrap }
  .full { font-size: 7.5pt; line-height: 1.05 }
  .full td { height: 17pt; padding: 0.5pt 3pt }
  .full th { padding-inline: 3pt }
  tr { break-inside: avoid }
`);
