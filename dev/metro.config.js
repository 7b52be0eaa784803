module.exports = require('../tools/metroConfig')(__dirname);
