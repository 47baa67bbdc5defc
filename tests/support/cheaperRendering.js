// Work that a phone never does, and that Jest would do for every element that is drawn.
const React = require("react");
const jsxRuntime = require("react/jsx-runtime");
const ReactNative = require("react-native");

// React captures a stack for each element, only to add it to its warnings.
function withoutStack(createElement) {
  return (...parameters) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    const element = createElement(...parameters);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

React.createElement = withoutStack(React.createElement);
jsxRuntime.jsx = withoutStack(jsxRuntime.jsx);
jsxRuntime.jsxs = withoutStack(jsxRuntime.jsxs);

// The preset's clock is a mock, which remembers every time that React reads it.
performance.now = Date.now;

// React Native requires an export anew each time it is used, and Jest's `require` is slow.
for (const name of ["Platform", "Pressable", "StyleSheet", "Text", "View"]) {
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}
