import { useCategory } from '../../content/useContent.js';
import { getHueTextColor } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';

export function useCategoryTextColor(categoryId) {
  return getHueTextColor(useCategory(categoryId).color, useTheme());
}
