// The app's `@/` alias, in the shape in which dependency-cruiser reads one.
module.exports = { resolve: { alias: { '@': require('node:path').join(__dirname, '../../apps/teacher') } } };
