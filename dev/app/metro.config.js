const createMetroConfig = require('@fyeka/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
