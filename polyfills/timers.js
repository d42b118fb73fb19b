module.exports = { setTimeout, clearTimeout };
