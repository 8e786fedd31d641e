module.exports = require('@veduta/app/babel.config');
