/** For a Node function that a library imports and the app never calls. */
function createUnavailableFunction(name) {
  return () => {
    throw new Error(`${name} is not available in React Native`);
  };
}

module.exports = { createUnavailableFunction };
