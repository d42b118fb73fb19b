module.exports = require('stream').Stream.promises;
