export default {
  workspaces: {
    '.': {
      entry: ['scripts/*.js', '**/*.test.js'],
    },
    dev: {
      entry: ['**/*.test.js'],
    },
  },
};
