import { colors } from '@/constants/theme';

// The print WebView cannot load the app's fonts; these are the Korean fonts of iOS and Android.
const STYLES = `
  @page {
    margin: 10mm;
    @bottom-center { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${colors.text};
    font: 9pt/1.35 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif;
    font-variant-numeric: tabular-nums;
    text-rendering: geometricPrecision;
    word-break: keep-all;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding-bottom: 0.5em;
    border-bottom: 1.5pt solid ${colors.primary.fill};
  }
  h1 { font-size: 2em; }
  h1 span { margin-left: 0.3em; font-size: 0.7em; font-weight: normal; }
  h2 { margin: 1.2em 0 0.4em; font-size: 1.2em; break-after: avoid; }
  h2, header b { color: ${colors.primary.text}; }
  header p, dt, footer { color: ${colors.textSecondary}; font-size: 0.9em; }
  dl { display: flex; flex-wrap: wrap; gap: 0.5em 2.5em; margin: 0.8em 0; }
  dd { font-size: 1.1em; font-weight: bold; }
  section p { font-size: 1.1em; line-height: 1.55; white-space: pre-wrap; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  tr, footer { break-inside: avoid; }
  th, td { padding: 2.4pt 5pt; border: 0.5pt solid ${colors.neutral.border}; white-space: pre-line; }
  th, .total td { background: ${colors.primary.tint}; font-weight: bold; }
  .total, footer { break-before: avoid; }
  .shaded { background: ${colors.page}; }
  th.shaded { background: ${colors.primary.border}; }
  .left { text-align: left; }
  .center { text-align: center; }
  .right { text-align: right; }
  footer { margin-top: 0.8em; }
  .landscape { font-size: 7.5pt; line-height: 1.25; }
  .landscape th, .landscape td { padding: 1.3pt 3pt; }
  .landscape .center { padding-inline: 0; }
  .landscape .total .center { font-size: 6.2pt; letter-spacing: -0.02em; white-space: nowrap; }
`;

/** A Mustache template. The total row is in `tbody`, because `tfoot` repeats on every page. */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <title>{{fileName}}</title>
  <style>${STYLES}</style>
</head>
<body class="{{orientation}}">
  <header>
    <h1>{{title}} <span>{{subtitle}}</span></h1>
    <p><b>{{brand}}</b> · {{createdAt}}</p>
  </header>
  <dl>{{#fields}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/fields}}</dl>
  {{#sections}}<section><h2>{{heading}}</h2><p>{{text}}</p></section>{{/sections}}
  {{#table}}
  {{#caption}}<h2>{{caption}}</h2>{{/caption}}
  <table>
    <thead>
      <tr>{{#columns}}<th class="{{className}}"{{#widthMm}} style="width: {{widthMm}}mm"{{/widthMm}}>{{heading}}</th>{{/columns}}</tr>
    </thead>
    <tbody>
      {{#rows}}<tr>{{> cells}}</tr>{{/rows}}
      {{#totalRow}}<tr class="total">{{> cells}}</tr>{{/totalRow}}
    </tbody>
  </table>
  {{/table}}
  <footer>{{#notes}}<p>{{.}}</p>{{/notes}}</footer>
</body>
</html>`;

export const REPORT_PARTIALS = {
  cells: '{{#cells}}<td class="{{className}}">{{text}}</td>{{/cells}}',
};
