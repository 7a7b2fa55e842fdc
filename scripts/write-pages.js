// Finishes the web build in dist/.
const fs = require('node:fs');

const { routes } = require('./routes');

const SCRIPTS = '/_expo/static/js/web';
const PARTS = 4;

/** A browser parses each script on a thread of its own. Metro's `__d(` begins a module, so it is safe to cut there. */
function divide(file) {
  const text = fs.readFileSync(`dist${SCRIPTS}/${file}`, 'utf8');
  fs.rmSync(`dist${SCRIPTS}/${file}`);
  const cuts = Array.from(
    { length: PARTS },
    (_, i) => i && text.indexOf('\n__d(', (i * text.length) / PARTS),
  );
  return cuts.map((cut, i) => {
    const part = file.replace(/js$/, `${i}.js`);
    fs.writeFileSync(`dist${SCRIPTS}/${part}`, text.slice(cut, cuts[i + 1]));
    return part;
  });
}

const tagOf = (file) => `<script src="${SCRIPTS}/${file}" defer></script>`;

// Lazy screens load with the page too, so that the app needs no network afterwards.
const exported = fs.readFileSync('dist/index.html', 'utf8');
const files = fs.readdirSync(`dist${SCRIPTS}`);
const main = files.find((file) => exported.includes(tagOf(file)));
const scripts = [...divide(main), ...files.filter((file) => file !== main)];
const page = exported.replace(tagOf(main), scripts.map(tagOf).join(''));

// A plain static server knows no routes, so each gets its own copy of the page.
for (const route of routes()) {
  fs.mkdirSync(`dist${route}`, { recursive: true });
  fs.writeFileSync(`dist${route}/index.html`, page);
}
