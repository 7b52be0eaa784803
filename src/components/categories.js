import { CATEGORIES } from '../rules/goals';

export const CATEGORY_ICONS = {
  Health: 'heart-pulse',
  Learning: 'school',
  Money: 'piggy-bank',
  Relationships: 'account-heart',
  Habits: 'repeat',
  Other: 'shape',
};

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: value,
  icon: CATEGORY_ICONS[value],
}));
