export default {
  '*.{js,cjs}': ['eslint --fix --max-warnings 0', 'prettier --write'],
  '*.{json,md,yaml}': ['prettier --write'],
};
