// A plain static server knows no routes, so each gets its own copy of the page.
const fs = require('node:fs');

const { routes } = require('./routes');

for (const route of routes().filter((name) => name !== '/')) {
  fs.cpSync('dist/index.html', `dist${route}/index.html`);
}
