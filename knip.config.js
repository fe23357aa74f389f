export default {
  workspaces: {
    '.': {
      entry: ['scripts/*.js', 'scripts/bench/*.js', '**/*.test.js'],
    },
    dev: {
      entry: ['**/*.test.js'],
    },
  },
};
