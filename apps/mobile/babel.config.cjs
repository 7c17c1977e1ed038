module.exports = require("@pocket/config/babel.cjs");
