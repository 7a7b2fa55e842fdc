const fs = require('node:fs');
const path = require('node:path');

/** Every route of the app, such as `/notes/trash`. */
exports.routes = () =>
  fs
    .readdirSync(path.join(__dirname, '../src/app'), { recursive: true })
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//, '').replace(/\/?index\.tsx$|\.tsx$/, '')}`)
    .sort();
