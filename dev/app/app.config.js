const { name, slug, scheme, version, web } = require('../../app.json').expo;

module.exports = { name, slug, scheme, version, platforms: ['web'], web: { ...web, favicon: undefined } };
