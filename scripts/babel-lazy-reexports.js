// Turns `export { default as X } from './x'` into a getter, so that a part of an index runs at its first use.
module.exports = ({ template }) => ({
  visitor: {
    ExportNamedDeclaration(path) {
      const { source, specifiers } = path.node;
      if (!source) return;
      const getter = template.statement(
        'Object.defineProperty(exports, %%name%%, { enumerable: true, get: () => require(%%source%%)[%%part%%] });',
      );
      const text = (value) => ({ type: 'StringLiteral', value });
      path.replaceWithMultiple(
        specifiers.map(({ exported, local }) =>
          getter({ name: text(exported.name), source: text(source.value), part: text(local.name) }),
        ),
      );
    },
  },
});
