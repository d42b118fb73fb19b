// ssh2 extends Agent when it loads.
module.exports = { Agent: class Agent {} };
