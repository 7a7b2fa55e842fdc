// Finishes the web build in dist/.
const fs = require('node:fs');

const { routes } = require('./routes');

const SCRIPTS = '/_expo/static/js/web';

// Split files load with the page: they parse side by side, and the app needs no network afterwards.
const exported = fs.readFileSync('dist/index.html', 'utf8');
const splitFiles = fs.readdirSync(`dist${SCRIPTS}`).filter((file) => !exported.includes(file));
const tags = splitFiles.map((file) => `<script src="${SCRIPTS}/${file}" defer></script>`);
const page = exported.replace('</body>', `${tags.join('')}</body>`);

// A plain static server knows no routes, so each gets its own copy of the page.
for (const route of routes()) {
  fs.mkdirSync(`dist${route}`, { recursive: true });
  fs.writeFileSync(`dist${route}/index.html`, page);
}
