// zustand's browser build uses import.meta, which is a syntax error in Metro's script bundles.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
