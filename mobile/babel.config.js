// Outlining moves a callback out of its worklet, and the UI thread then cannot call it.
const REACT_COMPILER_OPTIONS = { environment: { enableFunctionOutlining: false } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': REACT_COMPILER_OPTIONS }]] };
