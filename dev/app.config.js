const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name: `${name} (dev)`,
  slug: `${slug}-dev`,
  version,
  orientation,
  userInterfaceStyle,
};
