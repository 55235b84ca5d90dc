export type { IconName } from './iconName';
export * from './themeContext';
export * from './tokens';
