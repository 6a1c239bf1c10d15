const createAppConfig = require('@fyeka/mobile/app.config');

module.exports = (context) => ({
  ...createAppConfig(context),
  extra: { hasLocalMedia: process.env.FYEKA_LOCAL_MEDIA === '1' },
});
