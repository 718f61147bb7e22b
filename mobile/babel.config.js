// Jest runs CommonJS, where `import()` throws.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import: ({ parentPath: call }) =>
      void call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      ),
  },
});

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.env('test') ? [importAsRequire] : [],
});
