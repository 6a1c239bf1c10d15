import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Markup ? value.source : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

export function renderPage({ title, content, refreshSeconds }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${refreshSeconds && html`<meta http-equiv="refresh" content="${refreshSeconds}" />`}
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          body {
            max-width: 880px;
            margin: 0 auto;
            padding: 16px;
            font:
              15px/1.5 system-ui,
              sans-serif;
            color: #1b1a29;
            background: #f5f5fa;
          }
          section {
            margin-bottom: 16px;
            padding: 16px;
            border-radius: 12px;
            background: #fff;
            overflow-x: auto;
          }
          h2 {
            margin: 0 0 8px;
            font-size: 17px;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          th,
          td {
            padding: 6px 12px 6px 0;
            border-top: 1px solid #e4e3ee;
            text-align: left;
          }
          form {
            display: inline;
          }
          button {
            min-height: 44px;
            margin: 2px 0;
            padding: 0 16px;
            border: 0;
            border-radius: 8px;
            font: inherit;
            color: #fff;
            background: #4c3fbf;
            cursor: pointer;
          }
          button[value='failed'] {
            background: #b3261e;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`.source;
}
