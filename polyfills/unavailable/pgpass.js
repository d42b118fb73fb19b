// pg looks up an empty password in ~/.pgpass.
module.exports = (_connectionParameters, callback) => callback(undefined);
